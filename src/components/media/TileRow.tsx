import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui';
import { GALLERY_COLUMN_COUNT } from '@/domain/galleryRows';

interface TileRowProps<Item> {
  items: Item[];
  /** Returns a tile that fills its square cell. */
  renderTile: (item: Item) => ReactNode;
}

/** One row of a square grid. A short row keeps the cell size. */
export function TileRow<Item>({ items, renderTile }: TileRowProps<Item>) {
  return (
    <Row gap="xs">
      {Array.from({ length: GALLERY_COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          {items[index] !== undefined && renderTile(items[index])}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flex: 1, aspectRatio: 1 } });
