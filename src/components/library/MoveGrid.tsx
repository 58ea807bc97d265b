import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { SCREEN_MARGIN, SPACING } from '../../constants/layout';
import { useTabScrollRef } from '../../hooks/useTabScrollRef';
import { EMPTY_FILTER, type MoveFilter } from '../../utils/focusSession';
import { Button } from '../common/Button';
import { StatusMessage } from '../common/StatusMessage';
import { FilterChips } from './FilterChips';
import { GridCell } from './GridCell';
import { useGridLayout } from './useGridLayout';

interface MoveGridProps<Item> {
  /** Scrolls away above the chips. */
  header?: ReactNode;
  filter: MoveFilter;
  onFilterChange: (filter: MoveFilter) => void;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
}

/** The filter chips and the virtualized grid, shared by the Library and the Builder's picker. */
export function MoveGrid<Item extends { id: string }>({
  header,
  filter,
  onFilterChange,
  items,
  renderItem,
}: MoveGridProps<Item>): ReactNode {
  const { columnCount, rowHeight } = useGridLayout();
  const listRef = useTabScrollRef<FlatList>();
  const length = rowHeight / columnCount;

  return (
    <FlatList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      CellRendererComponent={GridCell}
      getItemLayout={(_, index) => ({ index, length, offset: index * length })}
      initialNumToRender={6}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <FilterChips filter={filter} onFilterChange={onFilterChange} />
        </View>
      }
      // An incomplete last row needs the height share of its missing cell.
      ListFooterComponent={<View style={{ height: (items.length % columnCount) * length }} />}
      ListEmptyComponent={
        <StatusMessage
          moveId="shoulder-shrugs"
          artHeightRatio={0.14}
          title="No moves for this area"
        >
          <Button
            variant="tonal"
            label="Clear filters"
            onPress={() => onFilterChange(EMPTY_FILTER)}
          />
        </StatusMessage>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN },
  header: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
