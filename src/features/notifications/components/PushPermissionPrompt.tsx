import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useOpenSettings } from '../../../hooks/useOpenSettings';
import { usePromptDismissal } from '../hooks/usePromptDismissal';
import { usePushPermission } from '../hooks/usePushPermission';

/** Renders nothing once the permission is granted. */
export function PushPermissionPrompt({ placement = 'trip' }: { placement?: 'trip' | 'profile' }): ReactNode {
  return placement === 'trip' ? <PermissionCard /> : <PermissionRow />;
}

function PermissionCard(): ReactNode {
  const { t } = useTranslation('notifications', { keyPrefix: 'permission' });
  const { status, requestPermission } = usePushPermission();
  const { isDismissed, dismissPrompt } = usePromptDismissal();
  if (status !== 'undetermined' || isDismissed !== false) return null;
  return (
    <Group>
      <View style={styles.card}>
        <ListRow leading={<IconTile icon="notifications" />} title={t('title')} subtitle={t('message')} />
        <View style={styles.actions}>
          <Button
            isCompact
            variant="neutral"
            label={t('dismiss')}
            onPress={dismissPrompt}
            style={styles.action}
          />
          <Button isCompact label={t('allow')} onPress={requestPermission} style={styles.action} />
        </View>
      </View>
    </Group>
  );
}

function PermissionRow(): ReactNode {
  const { t } = useTranslation('notifications', { keyPrefix: 'permission' });
  const openSettings = useOpenSettings();
  const { status, requestPermission } = usePushPermission();
  if (status !== 'undetermined' && status !== 'denied') return null;
  return (
    <Group>
      {status === 'denied' ? (
        <ListRow
          leading={<IconTile icon="notifications-off" tone="neutral" />}
          title={t('denied')}
          subtitle={t('deniedHint')}
          onPress={openSettings}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="notifications" />}
          title={t('turnOn')}
          subtitle={t('turnOnHint')}
          onPress={requestPermission}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingTop: 4, paddingBottom: 14 },
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});
