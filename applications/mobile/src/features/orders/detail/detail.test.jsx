import { api, queryClient } from '@shared/api';
import { useSession } from '@shared/session';
import { setNameLanguage, SettingsContext, setUiLanguage, useSettings } from '@shared/settings';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import { AgentHeading } from './AgentHeading';
import { LineRow } from './LineRow';

const product = { id: '2', tradeNameEn: 'Dolex', strength: '875 / 125', active: true };
const line = { id: 'l', orderId: 'o', product, price: 40_010, qty: 12, priority: 'urgent', ordered: false };
const group = { agency: { nameAr: 'شركة النور' }, lines: [line] };

const show = (element) =>
  render(
    <SettingsContext value={useSettings.getState()}>
      <QueryClientProvider client={queryClient}>{element}</QueryClientProvider>
    </SettingsContext>,
  );

beforeAll(() => {
  queryClient.setDefaultOptions({ mutations: { gcTime: Infinity } });
  useSession.setState({ paid: true });
  setUiLanguage('ar');
  setNameLanguage('ar');
});
afterEach(() => jest.restoreAllMocks());

test("the share sheet gets one agent's lines in Arabic, with Latin parts in their order and no price or link", () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  show(<AgentHeading order={{ title: 'طلبية الخميس' }} group={group} />);
  fireEvent.press(screen.getByRole('button', { name: 'إرسال إلى شركة النور' }));
  expect(share).toHaveBeenCalledWith({
    message: 'طلبية الخميس\nشركة النور\n\n1) \u2066Dolex\u2069\n\u2066875 / 125\u2069\nالكمية 12 · عاجل',
  });
});

test('lines whose products are still to be downloaded are not sent', () => {
  const share = jest.spyOn(Share, 'share');
  show(<AgentHeading order={{ title: 'x' }} group={{ ...group, lines: [line, { qty: 1, behind: true }] }} />);
  fireEvent.press(screen.getByRole('button'));
  expect(share).not.toHaveBeenCalled();
});

test('a swipe opens equally far both ways, so the layout puts Ordered at the start and Remove at the end', async () => {
  const request = jest.spyOn(api, 'request').mockResolvedValue({ data: line });
  show(<LineRow line={line} above={null} below={null} onEdit={jest.fn()} />);
  const { leftOpenValue, rightOpenValue, swipeGestureBegan } = screen.UNSAFE_getByType(SwipeRow).props;
  expect(rightOpenValue).toBe(-leftOpenValue);

  act(swipeGestureBegan);
  const [start, end] = screen.getAllByRole('button');
  expect(end).toHaveTextContent('إزالة');
  fireEvent.press(start);
  await waitFor(() => expect(request).toHaveBeenCalledWith(expect.objectContaining({ data: { ordered: true } })));
  await waitFor(() => expect(screen.getByRole('checkbox')).toBeEnabled());
});
