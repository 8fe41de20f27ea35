import { chooseAction, confirmAction } from '../../../components/dialogs';
import { confirmSignOut } from '../confirmSignOut';

jest.mock('../../../components/dialogs');

function createQueue({ entryCount = 1, canSend = true, unreadableNames = [] } = {}) {
  const state = { entries: Array.from({ length: entryCount }), unreadableNames };
  async function sendEntries() {
    if (canSend) state.entries = [];
  }
  return { store: { getState: () => state }, sendEntries: jest.fn(sendEntries) };
}

afterEach(() => jest.resetAllMocks());

it('asks for a plain confirmation when the queue is empty', async () => {
  jest.mocked(confirmAction).mockResolvedValue(false);

  expect(await confirmSignOut(createQueue({ entryCount: 0 }))).toBe(false);
});

it('confirms once the entries have been sent', async () => {
  const queue = createQueue();
  jest.mocked(chooseAction).mockResolvedValueOnce('sync');

  expect(await confirmSignOut(queue)).toBe(true);
  expect(queue.sendEntries).toHaveBeenCalledTimes(1);
});

it('confirms without sending when the user discards the entries', async () => {
  const queue = createQueue();
  jest.mocked(chooseAction).mockResolvedValueOnce('discard');

  expect(await confirmSignOut(queue)).toBe(true);
  expect(queue.sendEntries).not.toHaveBeenCalled();
});

it('asks again when entries remain after sending', async () => {
  jest.mocked(chooseAction).mockResolvedValueOnce('sync').mockResolvedValueOnce(null);

  expect(await confirmSignOut(createQueue({ canSend: false }))).toBe(false);
  expect(chooseAction).toHaveBeenLastCalledWith(
    expect.objectContaining({ message: expect.stringContaining("Syncing didn't finish") }),
  );
});

it('counts an unreadable entry as unsynced', async () => {
  jest.mocked(chooseAction).mockResolvedValueOnce(null);

  await confirmSignOut(createQueue({ entryCount: 0, unreadableNames: ['queue/1'] }));

  expect(chooseAction).toHaveBeenCalledTimes(1);
});
