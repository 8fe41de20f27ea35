import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { api, unwrapResponse } from '../../../api/client';
import { downloadFile } from '../../../api/fileTransfers';
import { confirmAction } from '../../../components/dialogs';
import { showError, showSuccess } from '../../../components/messages';
import { useServices } from '../../../services/DeviceServices';
import { useAccount, useSessionControls } from '../../../sync/AccountContext';
import { getAccountDirectory } from '../../../sync/filePaths';
import { confirmSignOut } from '../confirmSignOut';

export type AccountAction = UseMutationResult<void, Error, void>;

function useAccountAction(mutationFn: () => Promise<void>): AccountAction {
  return useMutation<void>({ mutationFn, onError: showError });
}

export function useExportData(): AccountAction {
  const { fileStore, system } = useServices();
  const { userId } = useAccount();
  return useAccountAction(async () => {
    // The file stays until sign-out, because an Android app may read it after the share sheet has closed.
    const filePath = `${getAccountDirectory(userId)}/coincide-export.zip`;
    await downloadFile(fileStore, '/me/export', filePath);
    const uri = await fileStore.findFileUri(filePath);
    if (uri === null) throw new Error(`No file exists at ${filePath} after the download`);
    await system.shareFile(uri, 'application/zip');
  });
}

export function useSignOut(): AccountAction {
  const { signOut } = useSessionControls();
  const { queue } = useAccount();
  return useAccountAction(async () => {
    if (await confirmSignOut(queue)) await signOut();
  });
}

export function useDeleteAccount(): AccountAction {
  const { t } = useTranslation('profile', { keyPrefix: 'deleteAccount' });
  const { signOut } = useSessionControls();
  return useAccountAction(async () => {
    const isConfirmed = await confirmAction({
      icon: 'trash',
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
    });
    if (!isConfirmed) return;
    await unwrapResponse(api.DELETE('/me'));
    await signOut();
    showSuccess(t('done'));
  });
}
