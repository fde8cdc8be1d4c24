import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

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
  const cells = sections.flatMap(buildCells);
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

  // Not FlashList: version 2 can throw from onLayout when `data` shrinks, as it does in a search.
  return (
    <FlatList
      {...pullToRefresh}
      data={cells}
      renderItem={renderCell}
      initialNumToRender={12}
      windowSize={7}
      ListHeaderComponent={header ? <Column style={styles.block}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.block}>{footer}</Column> : null}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      onEndReachedThreshold={0.5}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, cells.length === 0 && styles.emptyContent]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
  emptyContent: { flexGrow: 1 },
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
