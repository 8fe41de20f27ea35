import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardFooter } from './CardFooter';
import { type TripDocument } from '../../../../api/types';
import { AppText } from '../../../../components/AppText';
import { IconTile } from '../../../../components/IconTile';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { radii } from '../../../../theme/metrics';
import { getDocumentName } from '../../documentSummaries';
import { TYPE_ICONS } from '../../documentTypes';

export const CARD_PADDING = 16;

interface CardPartProps {
  document: TripDocument;
  isOnSolid?: boolean;
}

export function CardFrame({
  document,
  isOnSolid,
  children,
}: CardPartProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="group"
      aria-label={getDocumentName(document)}
      style={[styles.card, isOnSolid && styles.solidCard]}
    >
      {children}
      <CardFooter document={document} isOnSolid={isOnSolid} />
    </View>
  );
}

function hasDetails({ fields }: TripDocument): boolean {
  return Object.values(fields).flat().some(Boolean);
}

export function CardHeader({
  document,
  isOnSolid,
  subtitle,
}: CardPartProps & { subtitle?: string | null }): ReactNode {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const { icon, tone } = TYPE_ICONS[document.type];
  const caption = hasDetails(document) ? subtitle : t('card.noDetails');
  return (
    <View style={styles.header}>
      <IconTile icon={icon} tone={isOnSolid ? 'onSolid' : tone} />
      <View style={styles.titles}>
        <AppText variant="cardTitle" color={isOnSolid ? 'onSolid' : 'text'}>
          {getDocumentName(document)}
        </AppText>
        {caption ? (
          <AppText selectable variant="secondary" color={isOnSolid ? 'onSolidSecondary' : 'textSecondary'}>
            {caption}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    gap: 12,
    padding: CARD_PADDING,
    overflow: 'hidden',
    borderRadius: radii.document,
    backgroundColor: colors.surface,
  },
  solidCard: { backgroundColor: colors.boardingPass },
  header: { flexDirection: 'row', gap: 12 },
  titles: { flex: 1, justifyContent: 'center' },
}));
