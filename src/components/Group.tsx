import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../theme/createStylesHook';
import { radii } from '../theme/metrics';

/** A rounded surface with a divider between its rows. */
export function Group({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <GroupItem isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
}

interface GroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a Group, for virtualized lists. */
export function GroupItem({ isFirst, isLast, children }: GroupItemProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  item: { paddingHorizontal: 14, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  last: { borderBottomLeftRadius: radii.group, borderBottomRightRadius: radii.group },
  divider: { height: 1, backgroundColor: colors.divider },
}));
