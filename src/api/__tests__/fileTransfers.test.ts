import { DownloadStatusError } from '../../services/fileStore';
import { useAuthStore } from '../../stores/authStore';
import { createFakeFileStore } from '../../testing/fakeFileStore';
import { downloadFile } from '../fileTransfers';

function downloadWithError(error: Error) {
  const fileStore = createFakeFileStore();
  fileStore.downloadFile.mockRejectedValue(error);
  return downloadFile(fileStore, '/documents/1/file', 'ticket.pdf');
}

beforeEach(() => useAuthStore.setState({ session: { token: 'token', userId: 'user' }, isExpired: false }));

describe('downloadFile', () => {
  it.each([
    [401, 'unauthorized'],
    [403, 'unknown'],
    [404, 'document_not_found'],
    [429, 'rate_limited'],
    [503, 'service_unavailable'],
  ])('reports status %d as %s', async (status, code) => {
    await expect(downloadWithError(new DownloadStatusError(status))).rejects.toMatchObject({ status, code });
  });

  it('reports a failure without a response as network_unreachable', async () => {
    await expect(downloadWithError(new Error('timeout'))).rejects.toMatchObject({
      code: 'network_unreachable',
    });
  });

  it('marks the session as expired after status 401', async () => {
    await expect(downloadWithError(new DownloadStatusError(401))).rejects.toThrow();

    expect(useAuthStore.getState().isExpired).toBe(true);
  });
});
