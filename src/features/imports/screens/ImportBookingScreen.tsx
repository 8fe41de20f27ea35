import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { StackScreen } from '../../../components/StackScreen';
import { FileSourceList } from '../../documents/components/files/FileSourceList';
import { ReadingProgress } from '../../documents/components/files/ReadingProgress';
import { useFileReading } from '../../documents/hooks/useFileReading';
import { BookingIllustration } from '../components/BookingIllustration';
import { BookingReview } from '../components/BookingReview';
import { PasteBookingRow } from '../components/PasteBookingRow';

// On a shorter screen the illustration would push the actions out of view.
const MIN_ILLUSTRATED_HEIGHT = 700;

export function ImportBookingScreen(): ReactNode {
  const { t } = useTranslation('bookingImport');
  const { height } = useWindowDimensions();
  const { reading, startReading, skipReading, resetReading } = useFileReading();
  const [pastedText, setPastedText] = useState<string | null>(null);

  if (pastedText !== null) return <BookingReview text={pastedText} onReset={() => setPastedText(null)} />;
  if (reading.status === 'finished') return <BookingReview {...reading} onReset={resetReading} />;
  if (reading.status === 'reading') {
    return <ReadingProgress title={t('title')} file={reading.file} onSkip={skipReading} />;
  }
  return (
    <StackScreen variant="close" title={t('title')}>
      <View style={styles.intro}>
        {height >= MIN_ILLUSTRATED_HEIGHT && <BookingIllustration />}
        <AppText role="heading" variant="sheetTitle" isCentered>
          {t('introTitle')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t('intro')}
        </AppText>
      </View>
      <FileSourceList sources={['photos', 'pdf']} onPick={startReading}>
        <PasteBookingRow onSubmit={setPastedText} />
      </FileSourceList>
      <AppText variant="secondary" color="textSecondary" isCentered style={styles.privacy}>
        {t('privacy')}
      </AppText>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  intro: { flexGrow: 1, justifyContent: 'center', gap: 6, padding: 8 },
  privacy: { paddingHorizontal: 24 },
});
