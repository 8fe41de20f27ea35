import { type FileStore } from '../services/fileStore';

export function createFakeFileStore() {
  const paths = new Set<string>();
  const listPaths = (directoryPath: string) =>
    [...paths].filter((path) => path.startsWith(`${directoryPath}/`));
  return {
    copyFile: async (_sourceUri, path) => void paths.add(path),
    findFileUri: async (path) => (paths.has(path) ? `file:///${path}` : null),
    listFileNames: async (directoryPath) =>
      listPaths(directoryPath).map((path) => path.slice(directoryPath.length + 1)),
    deleteFile: async (path) => void paths.delete(path),
    deleteDirectory: async (directoryPath) => listPaths(directoryPath).forEach((path) => paths.delete(path)),
    deleteTemporaryFiles: jest.fn().mockResolvedValue(undefined),
    downloadFile: jest.fn(async (_request, path) => void paths.add(path)),
    uploadFile: jest.fn().mockRejectedValue(new Error('uploadFile has no mock response')),
  } satisfies FileStore;
}
