import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../constants/theme';
import { Picture } from '../Picture';

export function SwatchDot({ fabric }) {
  return (
    <Picture
      image={{ path: fabric.swatchUrl }}
      style={[styles.dot, { backgroundColor: fabric.hex }]}
    />
  );
}

const styles = StyleSheet.create({
  dot: {
    width: sizes.swatchDot,
    height: sizes.swatchDot,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border
  }
});
