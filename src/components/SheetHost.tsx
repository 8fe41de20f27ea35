import { type ReactNode, useEffect, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

/** The ids of the open sheets, from the bottom one to the top one. */
const useSheetStore = create<{ sheetIds: string[] }>(() => ({ sheetIds: [] }));

/** Renders each Sheet above `children`. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <Portal.Host>
      <SheetLayer>{children}</SheetLayer>
    </Portal.Host>
  );
}

/** Keeps a sheet in the stack while `isOpen` is true. Returns the `sheetId` for its SheetLayer. */
export function useSheetRegistration(isOpen: boolean): string {
  const sheetId = useId();
  useEffect(() => {
    if (!isOpen) return undefined;
    useSheetStore.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useSheetStore.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [isOpen, sheetId]);
  return sheetId;
}

/**
 * Fills the window, and is hidden from screen readers while a sheet other than `sheetId` is on top.
 * A sheet is not a native modal, and a native View ignores aria-modal.
 */
export function SheetLayer({ sheetId, ...viewProps }: ViewProps & { sheetId?: string }): ReactNode {
  const isCovered = useSheetStore(({ sheetIds }) => sheetIds.length > 0 && sheetIds.at(-1) !== sheetId);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={StyleSheet.absoluteFill}
      {...viewProps}
    />
  );
}
