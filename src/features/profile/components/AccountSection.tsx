import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useDialogStore } from '../../../components/dialogs';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { useAppTheme } from '../../../theme/theme';
import { type AccountAction, useDeleteAccount, useExportData, useSignOut } from '../hooks/useAccountActions';

export function AccountSection(): ReactNode {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const exportData = useExportData();
  const signOut = useSignOut();
  const deleteAccount = useDeleteAccount();
  return (
    <Section title={t('account.title')}>
      <Group>
        <AccountActionRow
          action={exportData}
          leading={<IconTile icon="download-outline" />}
          title={t('export.title')}
          subtitle={exportData.isPending ? t('export.preparing') : undefined}
        />
        <ListRow
          leading={<IconTile icon="information-circle-outline" />}
          title={t('about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Group>
      <Group>
        <AccountActionRow
          action={signOut}
          leading={<IconTile icon="log-out-outline" tone="neutral" />}
          title={t('signOut.action')}
        />
        <AccountActionRow
          action={deleteAccount}
          leading={<IconTile icon="trash-outline" tone="error" />}
          title={t('deleteAccount.action')}
          titleColor="error"
        />
      </Group>
    </Section>
  );
}

function AccountActionRow({ action, ...rowProps }: ListRowProps & { action: AccountAction }): ReactNode {
  const { colors } = useAppTheme();
  // An action is also pending while it waits for its confirmation dialog.
  const isDialogOpen = useDialogStore((state) => state.dialog !== null);
  const isBusy = action.isPending && !isDialogOpen;
  return (
    <ListRow
      disabled={isBusy}
      trailing={isBusy ? <ActivityIndicator aria-hidden color={colors.link} /> : undefined}
      onPress={action.mutate}
      {...rowProps}
    />
  );
}
