import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CircleFormFooter, type CircleFormFooterProps } from './CircleFormFooter';
import { CircleNameField } from './CircleNameField';
import { MemberListHeader, MemberListPlaceholder, renderMemberRow } from './MemberSelection';
import { AppText } from '../../../components/AppText';
import { GroupList } from '../../../components/GroupList';
import { StackScreen } from '../../../components/StackScreen';
import { useDiscardPrompt } from '../../../hooks/useDiscardPrompt';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { SyncNotice } from '../../syncStatus/components/SyncNotice';
import { useFriends } from '../hooks/useFriends';
import { useFriendSearch } from '../hooks/useFriendSearch';

interface CircleEditorProps extends CircleFormFooterProps {
  title: string;
  /** Closes the screen without a discard prompt. */
  isFinished: boolean;
  action?: ReactNode;
}

/** A whole screen: the circle's name, a checkbox for each friend and the submit button. */
export function CircleEditor({
  title,
  submitLabel,
  form,
  isSaving,
  isFinished,
  action,
}: CircleEditorProps): ReactNode {
  const { t } = useTranslation('friends');
  const navigation = useNavigation();
  const { data: friends } = useFriends();
  // The order follows the initial members, so a row does not move when it is pressed.
  const sortedFriends = useMemo(() => {
    const memberIds = new Set(form.initialValues.memberIds);
    return (
      friends && [
        ...friends.filter(({ id }) => memberIds.has(id)),
        ...friends.filter(({ id }) => !memberIds.has(id)),
      ]
    );
  }, [friends, form.initialValues.memberIds]);
  const search = useFriendSearch(sortedFriends);
  useDiscardPrompt(form.dirty && !isSaving && !isFinished);

  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <StackScreen
      title={title}
      action={action}
      isScrollable={false}
      footer={<CircleFormFooter form={form} submitLabel={submitLabel} isSaving={isSaving} />}
    >
      {/* The field stays outside the list, so its error is visible at any scroll position. */}
      <View style={styles.nameField}>
        <CircleNameField form={form} />
      </View>
      <GroupList
        items={search.results}
        renderRow={(friend) => renderMemberRow(form, friend)}
        header={
          <>
            <AppText variant="secondary" color="textSecondary" style={styles.hint}>
              {t('circle.privacyHint')}
            </AppText>
            <SyncNotice />
            <MemberListHeader form={form} search={search} />
          </>
        }
        placeholder={<MemberListPlaceholder />}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  nameField: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
  hint: { paddingHorizontal: 4 },
});
