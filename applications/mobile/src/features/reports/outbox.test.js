import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '@shared/api';
import { sendWaitingReports, settleRefused, submitReport, useOutbox } from './outbox';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const post = jest.spyOn(api, 'post');
const OFFLINE = { unreachable: true, status: null };
const reportOf = (comment) => ({ targetType: 'missing', missingName: 'Adenol', comment });
const waiting = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('unsent-report/'));

beforeEach(() => AsyncStorage.clear());

test.each([OFFLINE, { status: 429 }, { status: 503 }])(
  'after %j a report waits, then goes under the same id',
  async (failure) => {
    post.mockReset().mockRejectedValueOnce(failure).mockResolvedValue({});
    expect(await submitReport(reportOf('Sold in Taiz.'))).toBe(false);
    await sendWaitingReports();
    await sendWaitingReports();
    const [[, first], [, second], ...more] = post.mock.calls;
    expect([second, more]).toEqual([first, []]);
  },
);

test('a report that can be neither stored nor sent is not called saved', async () => {
  post.mockRejectedValue(OFFLINE);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  await expect(submitReport(reportOf('Sold in Taiz.'))).rejects.toBe(OFFLINE);
});

test('a refused report holds up no other, and stays until its writer deletes it', async () => {
  post.mockRejectedValue(OFFLINE);
  await submitReport(reportOf('To be refused.'));
  await submitReport(reportOf('To be accepted.'));

  post.mockImplementation(async (path, { comment }) => {
    if (comment === 'To be refused.') throw { status: 422, message: 'Not in the directory.' };
  });
  await sendWaitingReports();
  await sendWaitingReports();
  const { refused } = useOutbox.getState();
  expect(refused).toMatchObject([{ reason: 'Not in the directory.', report: { comment: 'To be refused.' } }]);
  expect(await waiting()).toHaveLength(1);

  await settleRefused(refused[0], { keep: false });
  expect([await waiting(), useOutbox.getState().refused]).toEqual([[], []]);
});
