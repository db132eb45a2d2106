import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Pressable } from './pressable';
import { useGutter } from './screen';
import { Text } from './text';
import { TARGET, useColors, useIsWide } from './theme';

export interface TableColumn<Item> {
  title: string;
  /** Its share of the width; 1 by default. */
  flex?: number;
  /** A fixed width instead. */
  width?: number;
  cell: (item: Item) => ReactNode;
}

interface TableRowProps<Item> {
  columns: readonly TableColumn<Item>[];
  /** Opens a row. The keyboard reaches it at the first cell, which must hold no button. */
  onOpen?: (item: Item) => void;
  /** A checkbox before the first column. */
  tick?: (item: Item) => ReactElement;
}

interface TableProps<Item> extends TableRowProps<Item> {
  items: readonly Item[];
  /** What a phone shows instead of the columns. */
  narrow: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onEndReached?: () => void;
}

const sizeOf = ({ flex = 1, width }: { flex?: number; width?: number }): ViewStyle =>
  width === undefined ? { flex } : { width };

function TableRow<Item>({
  item,
  columns,
  tick,
  onOpen,
}: TableRowProps<Item> & { item: Item }): ReactNode {
  const colors = useColors();
  const [hovered, setHovered] = useState(false);
  const open = onOpen && (() => onOpen(item));
  const cells = columns.map((column, index) => {
    const value = column.cell(item);
    const content =
      typeof value === 'object' ? (
        value
      ) : (
        <Text variant={index === 0 ? 'strong' : 'small'}>{value}</Text>
      );
    return open && index === 0 ? (
      <Pressable key={index} role="button" onPress={open} style={[styles.cell, sizeOf(column)]}>
        {content}
      </Pressable>
    ) : (
      <View key={index} style={[styles.cell, sizeOf(column)]}>
        {content}
      </View>
    );
  });
  if (tick)
    cells.unshift(
      <View key="tick" style={styles.tick}>
        {tick(item)}
      </View>,
    );
  const style = [styles.row, { borderColor: colors.line }];
  if (!open) return <View style={style}>{cells}</View>;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={open}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      style={({ pressed }) => [style, (pressed || hovered) && { backgroundColor: colors.sunken }]}
    >
      {cells}
    </Pressable>
  );
}

/** A list of any length, for a `Screen` that does not scroll: columns on a wide window. */
export function Table<Item extends { id: string | number }>(props: TableProps<Item>): ReactNode {
  const { items, columns, narrow, tick, onOpen, header, footer, empty, onEndReached } = props;
  const colors = useColors();
  const wide = useIsWide();
  const gutter = useGutter();
  const titles = wide && items.length > 0 && (
    <View style={[styles.row, { backgroundColor: colors.sunken, borderColor: colors.line }]}>
      {tick && <View style={styles.tick} />}
      {columns.map((column, index) => (
        <View key={index} style={[sizeOf(column), styles.title]}>
          <Text variant="label" color="inkSoft">
            {column.title}
          </Text>
        </View>
      ))}
    </View>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) =>
        wide ? <TableRow item={item} columns={columns} tick={tick} onOpen={onOpen} /> : narrow(item)
      }
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {titles}
        </View>
      }
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      tabIndex={0}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: 32 }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 16, paddingTop: 8 },
  row: {
    flexDirection: 'row',
    gap: 16,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderBottomWidth: 1,
  },
  title: { paddingVertical: 4 },
  tick: { width: TARGET, marginRight: -16, justifyContent: 'center' },
  cell: { minHeight: TARGET, justifyContent: 'center', alignItems: 'flex-start' },
});
