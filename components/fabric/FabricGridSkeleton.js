import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import { COLUMN_GAP } from '../../hooks/useColumnWidth';
import { Skeleton } from '../Skeleton';

const TILE_COUNT = 9;

export function FabricGridSkeleton({ tileWidth }) {
  return (
    <View style={styles.grid}>
      {Array.from({ length: TILE_COUNT }, (_, index) => (
        <View key={index} style={[styles.tile, { width: tileWidth }]}>
          <Skeleton style={[styles.swatch, { height: tileWidth }]} />
          <Skeleton style={styles.name} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: COLUMN_GAP, rowGap: spacing.xl },
  tile: { gap: spacing.sm },
  swatch: { borderRadius: radii.control },
  name: { width: '70%' }
});
