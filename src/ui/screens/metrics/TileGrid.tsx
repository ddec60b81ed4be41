import { chunk } from 'es-toolkit/array/chunk';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row, Stack } from '../../primitives';

/** Two columns need this window width at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Lays out `tiles` in two equal columns, or in one when the text is large. A last odd tile takes the whole row. */
export function TileGrid({ tiles }: { tiles: ReactElement[] }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  return (
    <Stack>
      {chunk(tiles, columnCount).map((rowTiles, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {rowTiles.map((tile) => (
            <View key={tile.key} style={styles.cell}>
              {tile}
            </View>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
