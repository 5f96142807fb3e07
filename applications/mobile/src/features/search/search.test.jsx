import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '../../../testing/openApp';

const type = async (text) => fireEvent.changeText(await screen.findByRole('searchbox'), text);

test('a search marks its matches, keeps guesses apart and opens a product', async () => {
  await openApp('/search');
  await type('parahel');
  expect(await screen.findByText('Similar spellings')).toBeOnTheScreen();
  expect(screen.getByText('No matches')).toBeOnTheScreen();
  expect(screen.queryByTestId('marked')).toBeNull();

  await type('parahi 500');
  expect((await screen.findAllByTestId('marked'))[0]).toHaveTextContent('Parahi');
  expect(screen.queryByText('No matches')).toBeNull();
  fireEvent.press(screen.getAllByRole('link', { name: /Parahil 500 mg/ })[0]);
  expect(await screen.findByRole('link', { name: 'Agent' })).toHaveTextContent(/Awsan Pharma/);
});
