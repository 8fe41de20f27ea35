import { FlashList, type FlashListProps, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GroupItem } from './Group';
import { Section } from './Section';
import { SCREEN_MARGIN } from '../theme/metrics';

// Keeps a search field in the header, its first result and a screen footer above the keyboard.
const FOCUSED_FIELD_MARGIN = 170;

interface GroupListProps<Item> extends Pick<FlashListProps<Item>, 'refreshControl' | 'getItemType'> {
  items: Item[];
  renderRow: (item: Item) => ReactNode;
  /** Consecutive items with the same title form one Group under that heading. */
  getSectionTitle?: (item: Item) => string;
  header?: ReactNode;
  /** Shown below the header when `items` is empty. */
  placeholder?: ReactElement | null;
  paddingBottom?: number;
}

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView bottomOffset={FOCUSED_FIELD_MARGIN} {...props} />;
}

/** A virtualized list of rows that look like a Group. It fills its screen and pads itself. */
export function GroupList<Item extends { id: string }>({
  items,
  renderRow,
  getSectionTitle = () => '',
  header,
  placeholder,
  paddingBottom = SCREEN_MARGIN,
  ...listProps
}: GroupListProps<Item>): ReactNode {
  function renderItem({ item, index }: ListRenderItemInfo<Item>): ReactElement {
    const title = getSectionTitle(item);
    const isInSection = (other?: Item): boolean => other !== undefined && getSectionTitle(other) === title;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    return (
      <View style={isLast && styles.lastItem}>
        {isFirst && title !== '' && <Section title={title} />}
        <GroupItem isFirst={isFirst} isLast={isLast}>
          {renderRow(item)}
        </GroupItem>
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      ListEmptyComponent={placeholder}
      renderScrollComponent={renderScrollView}
      keyboardShouldPersistTaps="handled"
      // Anchoring to a row would scroll the header away when a search changes `items`.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingTop: 4, paddingBottom: 10 },
  lastItem: { paddingBottom: 10 },
});
