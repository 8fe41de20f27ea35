import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type OwnTrip } from '../../../api/types';
import { confirmAction } from '../../../components/dialogs';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { showError, showSuccess } from '../../../components/messages';
import { Sheet } from '../../../components/Sheet';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { useTripDocuments } from '../../documents/hooks/useDocuments';
import { useTripMutations } from '../hooks/useTripMutations';

/** The owner's header buttons on Trip detail. */
export function TripActions({ trip }: { trip: OwnTrip }): ReactNode {
  const { t } = useTranslation('trips', { keyPrefix: 'detail' });
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { deleteTrip } = useTripMutations();
  const { documents } = useTripDocuments(trip.id);

  async function confirmDeletion(): Promise<void> {
    menu.close();
    const isConfirmed = await confirmAction({
      icon: 'trash',
      title: t('deleteTitle'),
      message: t('deleteMessage', { title: trip.title, count: documents.length }),
      confirmLabel: t('confirmDelete'),
    });
    if (!isConfirmed) return;
    navigation.goBack();
    await deleteTrip(trip).then(() => showSuccess(t('deleted')), showError);
  }

  return (
    <>
      <IconButton
        icon="create-outline"
        accessibilityLabel={t('edit')}
        onPress={() => navigation.navigate('EditTrip', { tripId: trip.id })}
      />
      <IconButton icon="ellipsis-horizontal" accessibilityLabel={t('more')} onPress={menu.open} />
      <Sheet isOpen={menu.isOpen} title={trip.title} onClose={menu.close}>
        <ListRow
          leading={<IconTile icon="document-attach" />}
          title={t('addDocument')}
          onPress={() => navigation.navigate('AddDocument', { tripId: trip.id })}
        />
        <ListRow
          leading={<IconTile icon="trash" tone="error" />}
          title={t('delete')}
          titleColor="error"
          trailing={null}
          onPress={confirmDeletion}
        />
      </Sheet>
    </>
  );
}
