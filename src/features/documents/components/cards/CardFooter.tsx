import { useNavigation } from '@react-navigation/native';
import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DocumentStatus } from './DocumentStatus';
import { type TripDocument } from '../../../../api/types';
import { Button } from '../../../../components/Button';
import { IconButton } from '../../../../components/IconButton';
import { getDocumentName } from '../../documentSummaries';

interface CardFooterProps {
  document: TripDocument;
  isOnSolid?: boolean;
}

export function CardFooter({ document, isOnSolid = false }: CardFooterProps): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'card' });
  const navigation = useNavigation();
  return (
    <View style={styles.footer}>
      <DocumentStatus document={document} isOnSolid={isOnSolid} />
      <View style={styles.actions}>
        <IconButton
          variant="plain"
          icon="create-outline"
          color={isOnSolid ? 'onSolid' : 'link'}
          accessibilityLabel={t('edit', { name: getDocumentName(document) })}
          onPress={() => navigation.navigate('EditDocument', { documentId: document.id })}
        />
        <Button
          isCompact
          variant={isOnSolid ? 'onSolid' : 'tonal'}
          label={t('openOriginal')}
          onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: 8,
  },
  actions: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  button: { flexShrink: 1 },
});
