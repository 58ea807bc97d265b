import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GRID_GAP, useGridLayout } from './useGridLayout';

/**
 * Places one item of a single-column FlatList in a grid. `numColumns` would group items into rows
 * and remount every card that a filter moves to another row. Here each cell takes an equal share
 * of its row's height in the list, and negative margins extend it over the whole row.
 */
export function GridCell({ index, children }: { index: number; children: ReactNode }): ReactNode {
  const { columnCount, cardWidth, rowHeight } = useGridLayout();
  const columnIndex = index % columnCount;
  const heightShare = rowHeight / columnCount;
  return (
    <View
      style={{
        width: cardWidth,
        height: rowHeight,
        paddingBottom: GRID_GAP,
        marginStart: columnIndex * (cardWidth + GRID_GAP),
        marginTop: -columnIndex * heightShare,
        marginBottom: (columnIndex + 1 - columnCount) * heightShare,
      }}
    >
      {children}
    </View>
  );
}
