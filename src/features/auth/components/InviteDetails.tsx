import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { Perforation } from '../../../components/Perforation';
import { createStylesHook } from '../../../theme/createStylesHook';
import { radii } from '../../../theme/metrics';
import { formatDay } from '../../../utils/dateFormats';
import { getDeviceDate } from '../../../utils/dates';
import { getFirstName } from '../../../utils/text';
import { type InvitePreview } from '../hooks/useInvite';

/** The invite as a ticket, and what accepting it means. */
export function InviteDetails({ invite, isMember }: { invite: InvitePreview; isMember: boolean }): ReactNode {
  const { t } = useTranslation('auth', { keyPrefix: 'invite' });
  const styles = useStyles();
  const name = invite.inviterName;
  return (
    <>
      <View style={styles.ticket}>
        <View style={styles.heading}>
          <Logo height={32} />
          <AppText role="heading" variant="sheetTitle" color="onSolid" maxFontSizeMultiplier={1.3}>
            {name === null ? t('operatorTitle') : t(isMember ? 'memberTitle' : 'title', { name })}
          </AppText>
        </View>
        <Perforation style={styles.perforation}>
          <View style={styles.divider} />
        </Perforation>
        <View style={styles.fields}>
          <TicketField label={t('code')} value={invite.code} />
          <TicketField label={t('validUntil')} value={formatDay(getDeviceDate(new Date(invite.expiresAt)))} />
        </View>
      </View>
      <Group>
        {name !== null && (
          <ListRow
            leading={<IconTile icon="people" />}
            title={t('friendship', { name: getFirstName(name) })}
            subtitle={t('friendshipDetail')}
          />
        )}
        <ListRow
          leading={<IconTile icon="sparkles" tone="overlap" />}
          title={t('overlaps')}
          subtitle={t('overlapsDetail')}
        />
        <ListRow
          leading={<IconTile icon="lock-closed" tone="success" />}
          title={t('privacy')}
          subtitle={t('privacyDetail')}
        />
      </Group>
    </>
  );
}

function TicketField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <AppText variant="label" color="onSolidSecondary">
        {label}
      </AppText>
      <AppText weight="bold" color="onSolid">
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  ticket: { gap: 6, paddingVertical: 22, borderRadius: radii.card, backgroundColor: colors.boardingPass },
  heading: { gap: 20, paddingHorizontal: 22 },
  perforation: { gap: 10, marginVertical: -1 },
  divider: { flex: 1, height: 1, backgroundColor: colors.onSolidContainer },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: 22,
  },
}));
