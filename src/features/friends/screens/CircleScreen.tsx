import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Circle } from '../../../api/types';
import { confirmAction } from '../../../components/dialogs';
import { IconButton } from '../../../components/IconButton';
import { playConfirmationHaptic, showSuccess } from '../../../components/messages';
import { UnavailableScreen } from '../../../components/UnavailableScreen';
import { type ScreenProps } from '../../../types/navigation';
import { getChangedFields } from '../../../utils/getChangedFields';
import { useOwnTrips } from '../../trips/hooks/useTrips';
import { EMPTY_CIRCLE } from '../circleForm';
import { CircleEditor } from '../components/CircleEditor';
import { useCircleForm } from '../hooks/useCircleForm';
import { useCircles, useCreateCircle, useDeleteCircle, useUpdateCircle } from '../hooks/useCircles';

export function CircleScreen({ route }: ScreenProps<'Circle'>): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'circle' });
  const circleId = route.params?.circleId;
  const { data: circles } = useCircles();
  // Changes are measured against this snapshot, so an edit that arrives from another device is not undone.
  const [initialCircle] = useState(() => circles?.find(({ id }) => id === circleId));

  if (circleId === undefined) return <NewCircle />;
  if (initialCircle) return <ExistingCircle circle={initialCircle} />;
  return (
    <UnavailableScreen icon="people-circle" title={t('unavailableTitle')} message={t('unavailableMessage')} />
  );
}

function NewCircle(): ReactNode {
  const { t } = useTranslation('friends');
  const creation = useCreateCircle();
  const form = useCircleForm(EMPTY_CIRCLE, (fields) =>
    creation.mutate(fields, { onSuccess: playConfirmationHaptic }),
  );
  return (
    <CircleEditor
      title={t('circles.new')}
      submitLabel={t('circle.create')}
      form={form}
      isSaving={creation.isPending}
      isFinished={creation.isSuccess}
    />
  );
}

function ExistingCircle({ circle: { id, ...initialFields } }: { circle: Circle }): ReactNode {
  const { t } = useTranslation(['friends', 'common']);
  const ownTrips = useOwnTrips();
  const update = useUpdateCircle(id);
  const deletion = useDeleteCircle(id);
  const form = useCircleForm(initialFields, (fields) =>
    update.mutate(getChangedFields(initialFields, fields), { onSuccess: playConfirmationHaptic }),
  );

  async function confirmDeletion(): Promise<void> {
    const tripCount = ownTrips.trips.filter((trip) => trip.circleId === id).length;
    const isTripCountKnown = !ownTrips.isLoading && !ownTrips.error;
    const isConfirmed = await confirmAction({
      icon: 'trash',
      title: t('circle.deleteTitle', { name: initialFields.name }),
      message: isTripCountKnown
        ? t('circle.deleteMessage', { count: tripCount })
        : t('circle.deleteMessageUncounted'),
      confirmLabel: t('common:delete'),
    });
    if (isConfirmed) deletion.mutate(undefined, { onSuccess: () => showSuccess(t('circle.deleted')) });
  }

  return (
    <CircleEditor
      title={t('circle.editTitle')}
      submitLabel={t('circle.save')}
      form={form}
      isSaving={update.isPending || deletion.isPending}
      isFinished={update.isSuccess || deletion.isSuccess}
      action={
        <IconButton
          icon="trash-outline"
          color="error"
          accessibilityLabel={t('circle.delete')}
          onPress={confirmDeletion}
        />
      }
    />
  );
}
