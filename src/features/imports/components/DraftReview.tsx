import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type OwnTrip } from '../../../api/types';
import { showError, showSuccess } from '../../../components/messages';
import { TripForm } from '../../trips/components/TripForm';
import { useTripMutations } from '../../trips/hooks/useTripMutations';
import { createFormValues, type TripFields } from '../../trips/tripForm';

export type TripDraft = Partial<OwnTrip> & Pick<OwnTrip, 'source'>;

interface DraftReviewProps {
  drafts: TripDraft[];
  /** Shows the original that the draft at `index` came from. */
  renderHeader: (index: number) => ReactNode;
  onTripCreated?: (trip: OwnTrip) => Promise<void>;
}

/** Shows each draft in the trip form. Ends on the saved trip, or leaves the screen if there are several or none. */
export function DraftReview({ drafts, renderHeader, onTripCreated }: DraftReviewProps): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'review' });
  const navigation = useNavigation();
  const { createTrip } = useTripMutations();
  const [{ index, savedTripIds }, setProgress] = useState({ index: 0, savedTripIds: [] as string[] });
  const draft = drafts[index];
  const isLast = index === drafts.length - 1;
  const isSingle = drafts.length === 1;

  function showNextDraft(tripIds: string[]): void {
    if (!isLast) return setProgress({ index: index + 1, savedTripIds: tripIds });
    if (tripIds.length === 1)
      return navigation.dispatch(StackActions.replace('TripDetail', { tripId: tripIds[0] }));
    if (tripIds.length > 1) showSuccess(t('added', { count: tripIds.length }));
    navigation.goBack();
  }

  async function saveDraft({ source, calendarEventId = null }: TripDraft, fields: TripFields): Promise<void> {
    const trip = await createTrip({ ...fields, source, calendarEventId });
    // The trip exists now, so a failure here must not leave the form open for a second save.
    await onTripCreated?.(trip).catch(showError);
    showNextDraft([...savedTripIds, trip.id]);
  }

  if (!draft) return null;
  return (
    <TripForm
      key={index}
      title={isSingle ? t('singleTitle') : t('title', { position: index + 1, total: drafts.length })}
      initialValues={createFormValues(draft)}
      header={renderHeader(index)}
      submitLabel={isLast ? undefined : t('saveAndContinue')}
      hasFooterSummary
      secondaryAction={
        isSingle ? undefined : { label: t('skip'), onPress: () => showNextDraft(savedTripIds) }
      }
      onSubmit={(fields) => saveDraft(draft, fields)}
    />
  );
}
