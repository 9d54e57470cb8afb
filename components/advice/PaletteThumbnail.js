import { StyleSheet, View } from 'react-native';

import { radii, sizes } from '../../constants/theme';

const MAX_ROW_COUNT = 3;

/** The first `schemes` in miniature, one a row. */
export function PaletteThumbnail({ schemes }) {
  return (
    <View style={styles.thumbnail}>
      {schemes.slice(0, MAX_ROW_COUNT).map(({ name, swatches }) => (
        <View key={name} style={styles.row}>
          {swatches.map((hex) => (
            <View key={hex} style={[styles.cell, { backgroundColor: hex }]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    gap: sizes.selectionBorder,
    overflow: 'hidden',
    borderRadius: radii.control
  },
  row: { flex: 1, flexDirection: 'row' },
  cell: { flex: 1 }
});
