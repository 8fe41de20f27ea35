import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from './AccountContext';
import { getDocumentFilePath } from './filePaths';
import { downloadFile } from '../api/fileTransfers';
import { type TripDocument } from '../api/types';
import { useServices } from '../services/DeviceServices';

/** Resolves to the local URI of the original file, after downloading it if the device has no copy. */
export function useDocumentFile(document: TripDocument): UseQueryResult<string | null> {
  const { fileStore } = useServices();
  const filePath = getDocumentFilePath(useAccount().userId, document);
  return useQuery({
    queryKey: ['files', filePath],
    async queryFn() {
      if (!(await fileStore.findFileUri(filePath))) {
        await downloadFile(fileStore, `/documents/${document.id}/file`, filePath);
      }
      return fileStore.findFileUri(filePath);
    },
  });
}
