import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { FileThumbnail } from './FileThumbnail';
import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { StackScreen } from '../../../../components/StackScreen';
import { type LocalFile } from '../../../../services/fileStore';
import { createStylesHook } from '../../../../theme/createStylesHook';
import { getFileKind } from '../../documentFiles';

const THUMBNAIL_WIDTH = 168;

const animations = css.create({
  scan: {
    animationName: css.keyframes({
      from: { transform: [{ translateY: -100 }] },
      to: { transform: [{ translateY: 100 }] },
    }),
    animationDuration: 1200,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
    animationTimingFunction: 'ease-in-out',
  },
});

interface ReadingProgressProps {
  title: string;
  file: LocalFile;
  onSkip: (file: LocalFile) => void;
}

/** The whole screen while a file is read. ML Kit reports no fraction, so the progress is indeterminate. */
export function ReadingProgress({ title, file, onSkip }: ReadingProgressProps): ReactNode {
  const { t } = useTranslation('documents', { keyPrefix: 'reading' });
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <StackScreen
      variant="close"
      title={title}
      footer={<Button variant="text" label={t('skip')} onPress={() => onSkip(file)} />}
    >
      <View accessible role="progressbar" aria-label={t('title')} style={styles.progress}>
        <FileThumbnail file={file} width={THUMBNAIL_WIDTH}>
          <Animated.View style={[styles.scanLine, !isMotionReduced && animations.scan]} />
        </FileThumbnail>
        <AppText variant="sheetTitle" isCentered style={styles.title}>
          {t('title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(getFileKind(file))}
        </AppText>
      </View>
    </StackScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  progress: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6 },
  title: { marginTop: 18 },
  scanLine: {
    position: 'absolute',
    top: '50%',
    width: '100%',
    height: 3,
    backgroundColor: colors.brandSky,
    boxShadow: `0 0 16px 3px ${colors.brandSky}`,
  },
}));
