import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { Divider } from './divider';
import { Column } from './layout';

export interface ListSection<Item> {
  key: string;
  header?: ReactNode;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  /** A section without items is left out. */
  sections: readonly ListSection<Item>[];
  renderItem: (item: Item) => ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  emptyState?: ReactElement | null;
  onEndReached?: () => void;
}

type Cell<Item> =
  | { type: 'header'; key: string; header: ReactNode }
  | { type: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

function buildCells<Item extends { id: string }>({
  key,
  header,
  items,
}: ListSection<Item>): Cell<Item>[] {
  const itemCells = items.map((item, index): Cell<Item> => ({
    type: 'item',
    key: `${key}:${item.id}`,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return header && items.length > 0 ? [{ type: 'header', key, header }, ...itemCells] : itemCells;
}

/** A virtualized list with pull to refresh, whose sections look like ListCards. */
export function GroupedList<Item extends { id: string }>({
  sections,
  renderItem,
  header,
  footer,
  emptyState,
  onEndReached,
}: GroupedListProps<Item>): ReactNode {
  const colors = useColors();
  const pullToRefresh = usePullToRefresh();
  const cardColors = { backgroundColor: colors.surface, borderColor: colors.border };

  function renderCell({ item: cell }: { item: Cell<Item> }): ReactElement {
    if (cell.type === 'header') return <View style={styles.sectionHeader}>{cell.header}</View>;
    return (
      <View
        style={[
          styles.item,
          cell.isFirst && styles.firstItem,
          cell.isLast && styles.lastItem,
          cardColors,
        ]}
      >
        {!cell.isFirst && <Divider />}
        {renderItem(cell.item)}
      </View>
    );
  }

  return (
    <FlashList
      {...pullToRefresh}
      data={sections.flatMap(buildCells)}
      renderItem={renderCell}
      keyExtractor={(cell) => cell.key}
      getItemType={(cell) => cell.type}
      ListHeaderComponent={header ? <Column style={styles.block}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.block}>{footer}</Column> : null}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.xl },
  block: { paddingTop: SPACING.md },
  sectionHeader: { paddingTop: SPACING.lg },
  item: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstItem: {
    marginTop: SPACING.md,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
