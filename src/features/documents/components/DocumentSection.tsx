import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentCard } from './cards/DocumentCard';
import { type OwnTrip } from '../../../api/types';
import { Button } from '../../../components/Button';
import { ErrorState } from '../../../components/ErrorState';
import { Group } from '../../../components/Group';
import { Notice } from '../../../components/Notice';
import { Section } from '../../../components/Section';
import { Skeleton } from '../../../components/Skeleton';
import { StatusMessage } from '../../../components/StatusMessage';
import { getErrorCodeText } from '../../../i18n/getErrorText';
import { useQueueEntries } from '../../../sync/useQueueEntries';
import { useTripDocuments } from '../hooks/useDocuments';
import { getSavedDocumentId } from '../queuedDocuments';

// The cards are inside Trip detail's scroll view, so they cannot be virtualized, and a trip may have 100.
const PAGE_SIZE = 10;

export function DocumentSection({ trip }: { trip: OwnTrip }): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'section' });
  const navigation = useNavigation();
  const { documents, query } = useTripDocuments(trip.id);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  function openAddDocument(): void {
    navigation.navigate('AddDocument', { tripId: trip.id });
  }

  function renderPlaceholder(): ReactNode {
    if (query.isPending) return <Skeleton shape="card" count={1} />;
    if (!query.data) {
      return (
        <Group>
          <ErrorState error={query.error} onRetry={query.refetch} />
        </Group>
      );
    }
    return (
      <Group>
        <StatusMessage icon="ticket" title={t('emptyTitle')} message={t('empty')}>
          <Button variant="tonal" isCompact label={t('emptyAction')} onPress={openAddDocument} />
        </StatusMessage>
      </Group>
    );
  }

  return (
    <Section
      title={t('title')}
      badge={{ icon: 'lock-closed', label: t('onlyYou') }}
      action={{ label: t('add'), accessibilityLabel: t('addLabel'), onPress: openAddDocument }}
    >
      <RejectionNotices tripId={trip.id} />
      {documents.length === 0 && renderPlaceholder()}
      {documents.slice(0, visibleCount).map((document) => (
        <DocumentCard key={document.id} document={document} city={trip.city} />
      ))}
      {documents.length > visibleCount && (
        <Button
          variant="tonal"
          label={t('showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}

function RejectionNotices({ tripId }: { tripId: string }): ReactNode {
  const { t } = useTranslation('documents');
  const navigation = useNavigation();
  return useQueueEntries().map(({ id, label, mutation, rejectionCode, isDropped }) =>
    rejectionCode && !isDropped && mutation.tripId === tripId && getSavedDocumentId(mutation) ? (
      <Notice
        key={id}
        tone="error"
        icon="alert-circle"
        message={t('section.rejected', { name: label, reason: getErrorCodeText(rejectionCode) })}
        onPress={() => navigation.navigate('CorrectDocument', { entryId: id })}
      />
    ) : null,
  );
}
