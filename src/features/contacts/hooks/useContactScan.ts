import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { api, unwrapResponse } from '../../../api/client';
import { playConfirmationHaptic, showError } from '../../../components/messages';
import { useServices } from '../../../services/DeviceServices';
import { hashContacts, type HashedContact, type HashProgress } from '../hashContacts';
import { type ContactMatch, matchContacts, type MatchResult } from '../matchContacts';

export interface ContactScan extends MatchResult {
  contacts: HashedContact[];
}

// No change event names this resource, and the query is not persisted: contacts stay in memory only.
const SCAN_KEY = ['contacts'];
const NO_PROGRESS: HashProgress = { completedCount: 0, totalCount: 0 };

/** A scan continues after its screen closes, so its progress is not component state. */
export const useScanProgress = create(() => NO_PROGRESS);

/** Reads, hashes and matches the address book. A refetch sends only hashes that are still unchecked. */
export function useContactScan(isAccessLimited: boolean): UseQueryResult<ContactScan> {
  const { contactReader } = useServices();
  return useQuery({
    queryKey: SCAN_KEY,
    async queryFn({ client }): Promise<ContactScan> {
      useScanProgress.setState(NO_PROGRESS);
      const deviceContacts = await contactReader.listContacts();
      const contacts = await hashContacts(
        deviceContacts,
        getLocales()[0].regionCode,
        useScanProgress.setState,
      );
      return { contacts, ...(await matchContacts(contacts, client.getQueryData<ContactScan>(SCAN_KEY))) };
    },
    gcTime: Infinity,
    refetchOnMount: (query) => (query.state.data?.error ? 'always' : true),
    // The user may be returning from Settings with another selection of contacts.
    refetchOnWindowFocus: isAccessLimited && 'always',
    // A deep comparison of thousands of contacts would block the screen.
    structuralSharing: false,
  });
}

/** Returns a function that sends every hash again, to find contacts who joined since the last scan. */
export function useRescanContacts(): () => void {
  const queryClient = useQueryClient();
  return () => {
    queryClient.setQueryData<ContactScan>(
      SCAN_KEY,
      (scan) => scan && { ...scan, checkTimesByHash: new Map() },
    );
    void queryClient.refetchQueries({ queryKey: SCAN_KEY });
  };
}

export function useSendFriendRequest(): UseMutationResult<unknown, unknown, ContactMatch> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ matchToken }) => unwrapResponse(api.POST('/friend-requests', { body: { matchToken } })),
    onSuccess(_, { userId }) {
      const markMatchRequested = (match: ContactMatch): ContactMatch =>
        match.userId === userId ? { ...match, status: 'requested' } : match;
      queryClient.setQueryData<ContactScan>(
        SCAN_KEY,
        (scan) => scan && { ...scan, matches: scan.matches.map(markMatchRequested) },
      );
      playConfirmationHaptic();
      // A request to someone who has also sent one creates the friendship at once.
      void queryClient.invalidateQueries({ queryKey: ['friends'] });
    },
    onError: showError,
  });
}
