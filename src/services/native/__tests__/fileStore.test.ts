import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { fileStore } from '../fileStore';

/** The size of each existing file, by URI. */
const mockFiles = new Map<string, number>();

jest.mock('expo-file-system', () => {
  class MockEntry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get parentDirectory() {
      return new MockDirectory(...this.uri.split('/').slice(0, -1));
    }
  }
  class MockDirectory extends MockEntry {
    get exists() {
      return this.listFileUris().length > 0;
    }
    listFileUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    list() {
      const names = this.listFileUris().map((uri) => uri.slice(this.uri.length).split('/')[1]);
      return [...new Set(names)].map((name) => new MockDirectory(this, name));
    }
    delete() {
      this.listFileUris().forEach((uri) => mockFiles.delete(uri));
    }
  }
  class MockFile extends MockEntry {
    static downloadFileAsync = jest.fn();
    get exists() {
      return mockFiles.has(this.uri);
    }
    get size() {
      return mockFiles.get(this.uri) ?? 0;
    }
    async copy(destination) {
      mockFiles.set(destination.uri, this.size);
    }
    moveSync(destination) {
      mockFiles.set(destination.uri, this.size);
      this.delete();
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error(`No file exists at uri=${this.uri}`);
    }
  }
  MockDirectory.prototype.create = jest.fn();
  MockFile.prototype.upload = jest.fn();
  return {
    Directory: MockDirectory,
    File: MockFile,
    Paths: { document: new MockDirectory('file:///documents'), cache: new MockDirectory('file:///cache') },
    UploadType: { MULTIPART: 1 },
  };
});

const PATH = 'accounts/1/ticket.pdf';
const URI = `file:///documents/${PATH}`;
const url = 'https://coincide.example/file';

function mockDownload(byteCount: number, onWritten = () => undefined) {
  jest.mocked(File.downloadFileAsync).mockImplementation(async (_url, destination) => {
    mockFiles.set(destination.uri, byteCount);
    onWritten();
  });
}

beforeEach(() => {
  mockFiles.clear();
  Paths.availableDiskSpace = 10_000;
});

it('copies a picked file into a new directory in persistent storage', async () => {
  mockFiles.set('file:///cache/picked.pdf', 500);

  await fileStore.copyFile('file:///cache/picked.pdf', PATH);

  expect(await fileStore.findFileUri(PATH)).toBe(URI);
  expect(Directory.prototype.create).toHaveBeenCalledWith({ intermediates: true, idempotent: true });
});

it('treats a missing file or directory as empty', async () => {
  await fileStore.deleteFile(PATH);
  await fileStore.deleteDirectory('accounts/1');

  expect(await fileStore.findFileUri(PATH)).toBeNull();
  expect(await fileStore.listFileNames('accounts/1')).toEqual([]);
});

describe('deleteTemporaryFiles', () => {
  it.each([
    'cache/ImagePicker/photo.heic',
    'cache/ImageManipulator/photo.jpg',
    'cache/DocumentPicker/visa.pdf',
    'cache/uploads/body',
    'cache/downloads/partial',
    'tmp/app.coincide-Inbox/visa.pdf',
  ])('deletes %s', async (path) => {
    mockFiles.set(`file:///${path}`, 500);

    await fileStore.deleteTemporaryFiles();

    expect(mockFiles.size).toBe(0);
  });

  it('keeps stored documents and the system files in the cache', async () => {
    mockFiles.set(URI, 500).set('file:///cache/app.coincide/Cache.db', 500);

    await fileStore.deleteTemporaryFiles();

    expect(mockFiles.size).toBe(2);
  });
});

describe('downloadFile', () => {
  it.each([
    ['iOS', 'Unable to download a file: response has status 503'],
    ['Android', 'Unable to download a file: response has status: 503'],
  ])('reads the HTTP status from the error on %s', async (_platform, message) => {
    jest.mocked(File.downloadFileAsync).mockRejectedValue(new Error(message));

    await expect(fileStore.downloadFile({ url }, PATH)).rejects.toMatchObject({ status: 503 });
  });

  it('moves a whole download to its path', async () => {
    mockDownload(500);

    await fileStore.downloadFile({ url, expectedByteCount: 500 }, PATH);

    expect([...mockFiles.keys()]).toEqual([URI]);
  });

  it('leaves no file after an interruption', async () => {
    mockDownload(200, () => {
      throw new Error('unexpected end of stream');
    });

    await expect(fileStore.downloadFile({ url }, PATH)).rejects.toThrow('unexpected end of stream');

    expect(mockFiles.size).toBe(0);
  });

  it('leaves no file when the body has another size', async () => {
    mockDownload(80);

    await expect(fileStore.downloadFile({ url, expectedByteCount: 500 }, PATH)).rejects.toThrow('80 bytes');

    expect(mockFiles.size).toBe(0);
  });

  it('leaves no file when the signal aborts as the download ends', async () => {
    const controller = new AbortController();
    mockDownload(500, () => controller.abort());

    await expect(fileStore.downloadFile({ url, signal: controller.signal }, PATH)).rejects.toThrow('aborted');

    expect(mockFiles.size).toBe(0);
  });

  it('reports a full disk', async () => {
    await expect(fileStore.downloadFile({ url, expectedByteCount: 20_000 }, PATH)).rejects.toMatchObject({
      code: 'storage_write_failed',
    });
  });
});

describe('uploadFile', () => {
  const file = { uri: URI, mimeType: 'application/pdf', byteCount: 500 };

  it('sends a multipart body in a foreground session', async () => {
    jest.mocked(File.prototype.upload).mockResolvedValue({ status: 201, body: '{}', headers: {} });

    await fileStore.uploadFile(file, { url, parameters: { type: 'visa' } });

    expect(jest.mocked(File.prototype.upload).mock.lastCall).toMatchObject([
      url,
      {
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        sessionType: 'foreground',
        parameters: { type: 'visa' },
      },
    ]);
  });

  it('resolves to an error status with its Retry-After header', async () => {
    jest
      .mocked(File.prototype.upload)
      .mockResolvedValue({ status: 429, body: '', headers: { 'retry-after': '30' } });

    expect(await fileStore.uploadFile(file, { url })).toEqual({ status: 429, body: '', retryAfter: '30' });
  });
});
