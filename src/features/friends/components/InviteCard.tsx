import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { confirmAction } from '../../../components/dialogs';
import { IconButton } from '../../../components/IconButton';
import { copyText, showError, showSuccess } from '../../../components/messages';
import { Touchable } from '../../../components/Touchable';
import { useToday } from '../../../hooks/useToday';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { countDaysBetween, getDeviceDate } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import { type Invite, useRevokeInvite } from '../hooks/useInvites';

interface InviteCardProps {
  invite: Invite;
  onShare: (invite: Invite) => void;
}

export function InviteCard({ invite, onShare }: InviteCardProps): ReactNode {
  const { t } = useTranslation('friends', { keyPrefix: 'invites' });
  const styles = useStyles();
  const today = useToday();
  const { code, url, expiresAt } = invite;
  const revocation = useRevokeInvite(code);
  const expiryText = t('expiresIn', { count: countDaysBetween(today, getDeviceDate(new Date(expiresAt))) });

  async function confirmRevocation(): Promise<void> {
    const isConfirmed = await confirmAction({
      icon: 'ticket',
      title: t('revokeTitle'),
      message: t('revokeMessage', { code }),
      confirmLabel: t('revoke'),
    });
    if (isConfirmed) revocation.mutate(undefined, { onSuccess: () => showSuccess(t('revoked')) });
  }

  return (
    <View style={styles.card}>
      <View style={styles.codeRow}>
        <Touchable
          aria-label={joinDetails(t('copyCodeLabel', { code }), expiryText)}
          onPress={() => copyText(code).catch(showError)}
          style={styles.texts}
        >
          <AppText variant="sheetTitle" numberOfLines={1} adjustsFontSizeToFit style={styles.code}>
            {code}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {expiryText}
          </AppText>
        </Touchable>
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="error"
          accessibilityLabel={t('revokeLabel', { code })}
          onPress={confirmRevocation}
        />
      </View>
      <View style={styles.actions}>
        <Button
          variant="tonal"
          isCompact
          icon="share-outline"
          label={t('share')}
          accessibilityLabel={t('shareLabel', { code })}
          isDisabled={revocation.isPending}
          onPress={() => onShare(invite)}
          style={styles.action}
        />
        <Button
          variant="neutral"
          isCompact
          icon="link-outline"
          label={t('copyLink')}
          accessibilityLabel={t('copyLinkLabel', { code })}
          isDisabled={revocation.isPending}
          onPress={() => copyText(url).catch(showError)}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 14, padding: 16, borderRadius: radii.document, backgroundColor: colors.surface },
  codeRow: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
  code: { fontSize: 22, letterSpacing: 1.5 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1 },
}));
