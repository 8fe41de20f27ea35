import { type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ListRow, type ListRowProps } from './ListRow';

const MIN_CONTENT_WIDTH = 160;

interface ActionRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  /** The buttons. */
  children: ReactNode;
}

/** A ListRow whose buttons move below it when a narrow screen or large text leaves them no room. */
export function ActionRow({ children, ...rowProps }: ActionRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <View style={[styles.content, { flexBasis: MIN_CONTENT_WIDTH * fontScale }]}>
        <ListRow {...rowProps} />
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
  },
  content: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8 },
});
