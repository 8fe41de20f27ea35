import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { LargeTitleRow } from './TabScreen';
import { createStylesHook } from '../theme/createStylesHook';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN } from '../theme/metrics';

// Keeps the frame and the error text of a focused field above the footer.
const FOCUSED_FIELD_MARGIN = 48;

interface StackScreenProps {
  title?: string;
  /** "back" has a back button and a centred title; "close" has a large title and a close button. */
  variant?: 'back' | 'close';
  /** The control at the right of a "back" header. */
  action?: ReactNode;
  /** Stays at the bottom of the screen, and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` is a virtualized list or a viewer, which then pads itself. */
  isScrollable?: boolean;
  /** Centres the content vertically, for a screen that holds one StatusMessage. */
  isCentered?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

/** The frame of every screen outside the tabs: header, keyboard-aware content and footer. */
export function StackScreen({
  title = '',
  variant = 'back',
  action,
  footer,
  isScrollable = true,
  isCentered = false,
  refreshControl,
  children,
}: StackScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // Without a footer, content scrolls under the home indicator and ends above it.
  const contentInset = isScrollable && !footer ? insets.bottom : 0;
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom - contentInset }]}>
      {variant === 'close' ? (
        <LargeTitleRow
          title={title}
          action={<IconButton icon="close" accessibilityLabel={t('close')} onPress={navigation.goBack} />}
        />
      ) : (
        <View style={styles.header}>
          <IconButton icon="chevron-back" accessibilityLabel={t('back')} onPress={navigation.goBack} />
          <AppText
            role={title ? 'heading' : undefined}
            variant="cardTitle"
            isCentered
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </AppText>
          <View style={styles.action}>{action}</View>
        </View>
      )}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: contentInset + 20 },
            isCentered && styles.centeredContent,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View style={styles.footer} onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 12,
  },
  title: { flex: 1 },
  action: { minWidth: MIN_TOUCH_SIZE },
  content: { flexGrow: 1, gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4 },
  centeredContent: { justifyContent: 'center', paddingBottom: 68 },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    paddingBottom: 12,
    backgroundColor: colors.background,
  },
}));
