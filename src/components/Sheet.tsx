import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import ActionSheet, { type ActionSheetRef, ScrollView } from 'react-native-actions-sheet';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SheetLayer, useSheetRegistration } from './SheetHost';
import { createStylesHook } from '../theme/createStylesHook';
import { radii, SCREEN_MARGIN } from '../theme/metrics';
import { useAppTheme } from '../theme/theme';

const TOP_GAP = 40;

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet: close button, backdrop, swipe or Android back. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Keeps the sheet at its maximum height, for content that changes while the user types. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet. Its content is mounted only while it is on screen. */
export function Sheet(props: SheetProps): ReactNode {
  const [isMounted, setIsMounted] = useState(false);
  useCloseOnNavigation(props);
  if (props.isOpen && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <Portal>
      <SheetPanel {...props} onHidden={() => setIsMounted(false)} />
    </Portal>
  );
}

/** Closes an open sheet on Android back, and when its screen loses focus. */
function useCloseOnNavigation({ isOpen, onClose }: SheetProps): void {
  const navigation = use(NavigationContext);
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    if (!isOpen) return undefined;
    // ActionSheet's own back handler stays registered if the sheet unmounts while it is open.
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    const unsubscribeFromBlur = navigation?.addListener('blur', () => closeSheet());
    return () => {
      backSubscription.remove();
      unsubscribeFromBlur?.();
    };
  }, [isOpen, navigation]);
}

function SheetPanel({
  isOpen,
  onClose,
  onHidden,
  title,
  subtitle,
  header,
  footer,
  isFullHeight = false,
  children,
}: SheetProps & { onHidden: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const styles = useStyles();
  const sheetRef = useRef<ActionSheetRef>(null);
  const sheetId = useSheetRegistration(isOpen);
  const [layer, setLayer] = useState({ height: useWindowDimensions().height, layoutCount: 0 });
  const [hideCount, setHideCount] = useState(0);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => state.height);
  const maxHeight = layer.height - insets.top - TOP_GAP;
  const paddingBottom = Math.max(insets.bottom, keyboardHeight) + 8;
  // ActionSheet updates its position only when its content's size changes, so each resize must change it.
  const marginBottom = layer.layoutCount % 2;

  // hideCount reruns the effect for a sheet that was reopened during its closing animation.
  useEffect(() => {
    if (isOpen) sheetRef.current?.show();
    else sheetRef.current?.hide();
  }, [isOpen, hideCount]);

  function measureLayer({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setLayer(({ layoutCount }) => ({ height: layout.height, layoutCount: layoutCount + 1 }));
  }

  function handleHidden(): void {
    setHideCount((count) => count + 1);
    onHidden();
  }

  // iOS presents one native modal at a time, so a modal sheet could not open a dialog or a picker.
  return (
    <SheetLayer sheetId={sheetId} onLayout={measureLayer} onAccessibilityEscape={onClose}>
      <ActionSheet
        ref={sheetRef}
        isModal={false}
        closeOnPressBack={false}
        drawUnderStatusBar={false}
        backdropProps={{ role: 'button', accessibilityLabel: t('dismiss') }}
        gestureEnabled
        keyboardHandlerEnabled={false}
        useBottomSafeAreaPadding={false}
        overlayColor={colors.scrim}
        defaultOverlayOpacity={0.35}
        containerStyle={styles.container}
        indicatorStyle={styles.indicator}
        onBeforeClose={() => isOpen && onClose()}
        onClose={handleHidden}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[{ maxHeight, paddingBottom, marginBottom }, isFullHeight && { height: maxHeight }]}
        >
          <View style={styles.titleRow}>
            <View style={styles.titles}>
              <AppText role="heading" variant="sheetTitle" numberOfLines={2}>
                {title}
              </AppText>
              {subtitle !== undefined && (
                <AppText variant="secondary" color="textSecondary">
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="close" accessibilityLabel={t('close')} onPress={onClose} />
          </View>
          {header && <View style={styles.block}>{header}</View>}
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.block}>
            {children}
          </ScrollView>
          {footer && <View style={styles.block}>{footer}</View>}
        </View>
      </ActionSheet>
    </SheetLayer>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
  indicator: { width: 40, height: 5, marginTop: 8, backgroundColor: colors.inputBorder },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  titles: { flex: 1 },
  block: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
}));
