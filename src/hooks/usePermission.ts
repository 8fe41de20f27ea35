import { useMutation, useQuery } from '@tanstack/react-query';

import { showError } from '../components/messages';
import { type PermissionSource, type PermissionStatus } from '../services/system';

interface Permission {
  /** Undefined while it is being read. A failed read gives "undetermined", so that the user can request it. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt. */
  requestPermission: () => void;
}

/** Tracks a device permission, and reads it again when the app returns from Settings. */
export function usePermission(name: string, source: PermissionSource): Permission {
  const {
    data: status,
    isLoadingError,
    refetch,
  } = useQuery({
    queryKey: ['permission', name],
    queryFn: () => source.getPermissionStatus(),
    staleTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: () => source.requestPermission(),
    onError: showError,
    onSettled: () => refetch(),
  });
  return { status: isLoadingError ? 'undetermined' : status, requestPermission: () => mutate() };
}
