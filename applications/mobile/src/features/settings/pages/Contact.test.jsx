import { useServerInfo } from '@shared/api';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { ContactCard } from './Contact';

jest.mock('@shared/api', () => ({ useServerInfo: jest.fn() }));
jest.mock('@shared/catalogue', () => ({}));

test("each way of contact opens the phone's own app", () => {
  const contact = { phone: '+9671234567', whatsapp: '+967771234567', email: 'help@example.com' };
  useServerInfo.mockReturnValue({ contact });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  render(<ContactCard />);
  for (const name of ['Call', 'WhatsApp', 'E-mail']) fireEvent.press(screen.getByText(name));
  expect(openURL.mock.calls.flat()).toEqual([
    'tel:+9671234567',
    'https://wa.me/967771234567',
    'mailto:help@example.com',
  ]);
});

test('a way that the operator has not set is not offered', () => {
  useServerInfo.mockReturnValue({ contact: { phone: null, whatsapp: null, email: 'help@example.com' } });
  render(<ContactCard />);
  expect(screen.getAllByRole('button')).toHaveLength(1);
});
