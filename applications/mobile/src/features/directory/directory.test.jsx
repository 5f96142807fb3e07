import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../../../testing/openApp';

const press = async (role, name) => fireEvent.press((await screen.findAllByRole(role, { name }))[0]);

async function openParacetamol() {
  fireEvent.changeText(await screen.findByRole('searchbox'), 'باراسيتامول');
  await press('link', /^(Paracetamol|باراسيتامول), /);
}

test('a reader goes from Home to a product, and finds its price locked', async () => {
  await openApp('/');
  expect(await screen.findByText('Advertisement')).toBeOnTheScreen();
  await press('link', 'Scientific names');
  await openParacetamol();
  expect(await screen.findByText('Alone')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Price' })).toBeNull();

  await press('link', /Parahil 500 mg/);
  const supply = { Agent: /Awsan Pharma/, Manufacturer: /Dragon Tree/, 'Country of production': /Yemen/ };
  for (const [name, value] of Object.entries(supply)) {
    expect(await screen.findByRole('link', { name })).toHaveTextContent(value);
  }
  expect(screen.getByRole('button', { name: 'Upgrade' })).toBeOnTheScreen();
  expect(screen.queryByText(/YER/)).toBeNull();
});

test('a subscriber sorts by price per unit, narrows by form and reads a leaflet, in Arabic', async () => {
  await openApp('/scientific-names', { account: 'paid', language: 'ar' });
  await openParacetamol();
  await press('button', 'سعر الوحدة');
  expect(await screen.findByRole('button', { name: 'سعر الوحدة، تصاعديًا' })).toBeSelected();
  await press('button', 'الشكل');
  await press('button', 'أقراص');
  expect(await screen.findByRole('button', { name: 'الشكل: أقراص' })).toBeSelected();

  await press('link', '1,500 ريال');
  expect(await screen.findByText(/الجرعة الزائدة تضر الكبد/)).toBeOnTheScreen();
  expect(screen.getByText('الأرخص للوحدة أولًا')).toBeOnTheScreen();
});
