import { type QueryKey, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { showError } from '../../../components/messages';

export type ListMutation<Variables, Result = unknown> = UseMutationResult<Result, unknown, Variables>;

interface ListMutationOptions<Item, Variables, Result> {
  listKey: QueryKey;
  sendRequest: (variables: Variables) => Promise<Result>;
  /** Applies the successful write to the cached list, so that screens need not wait for the refetch. */
  updateList: (items: Item[], result: Result) => Item[];
  /** Other resources that the write changes on the server. */
  affectedResources?: string[];
}

/** A write that needs a connection: it bypasses the mutation queue and shows its error. */
export function useListMutation<Item, Result, Variables = void>({
  listKey,
  sendRequest,
  updateList,
  affectedResources = [],
}: ListMutationOptions<Item, Variables, Result>): ListMutation<Variables, Result> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    // Writes to one list run in order, so the last of several quick toggles is applied last.
    scope: { id: listKey.join('/') },
    onSuccess(result) {
      queryClient.setQueryData<Item[]>(listKey, (items) => items && updateList(items, result));
    },
    onError: showError,
    onSettled() {
      for (const queryKey of [listKey, ...affectedResources.map((resource) => [resource])]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
