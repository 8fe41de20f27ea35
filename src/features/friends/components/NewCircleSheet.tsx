import { Fragment, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CircleFormFooter } from './CircleFormFooter';
import { CircleNameField } from './CircleNameField';
import { MemberListHeader, MemberListPlaceholder, renderMemberRow } from './MemberSelection';
import { Button } from '../../../components/Button';
import { playConfirmationHaptic } from '../../../components/messages';
import { Sheet } from '../../../components/Sheet';
import { EMPTY_CIRCLE } from '../circleForm';
import { type CircleForm, useCircleForm } from '../hooks/useCircleForm';
import { useCreateCircle } from '../hooks/useCircles';
import { useFriends } from '../hooks/useFriends';
import { useFriendSearch } from '../hooks/useFriendSearch';

const PAGE_SIZE = 20;

interface NewCircleSheetProps {
  isOpen: boolean;
  onCreated: (circleId: string) => void;
  onClose: () => void;
}

/** Creates a circle over another form. A dismissed sheet keeps its draft for the next opening. */
export function NewCircleSheet({ isOpen, onCreated, onClose }: NewCircleSheetProps): ReactNode {
  const { t } = useTranslation('friends');
  const creation = useCreateCircle();
  const form = useCircleForm(EMPTY_CIRCLE, (fields, { resetForm }) =>
    creation.mutate(fields, {
      onSuccess(circle) {
        playConfirmationHaptic();
        resetForm();
        onClose();
        onCreated(circle.id);
      },
    }),
  );

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      isFullHeight
      title={t('circles.new')}
      header={<CircleNameField form={form} />}
      footer={<CircleFormFooter form={form} submitLabel={t('circle.create')} isSaving={creation.isPending} />}
    >
      <PagedMemberList form={form} />
    </Sheet>
  );
}

/** Renders one page of friends at a time, because a Sheet's content is not virtualized. */
function PagedMemberList({ form }: { form: CircleForm }): ReactNode {
  const { t } = useTranslation('friends');
  const search = useFriendSearch(useFriends().data);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <MemberListHeader form={form} search={search} />
      {search.results.length === 0 && <MemberListPlaceholder />}
      <View>
        {search.results.slice(0, rowCount).map((friend) => (
          <Fragment key={friend.id}>{renderMemberRow(form, friend)}</Fragment>
        ))}
      </View>
      {search.results.length > rowCount && (
        <Button
          variant="text"
          label={t('circle.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
