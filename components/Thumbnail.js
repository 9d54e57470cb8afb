import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Picture } from './Picture';
import { colors, radii, sizes } from '../constants/theme';

/** A square `Picture` over an icon, which shows while the image is missing. */
export function Thumbnail({ size = sizes.thumbnail, ...pictureProps }) {
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Icon name="image" color="borderStrong" />
      <Picture style={styles.picture} {...pictureProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted
  },
  picture: { ...StyleSheet.absoluteFill, backgroundColor: colors.transparent }
});
