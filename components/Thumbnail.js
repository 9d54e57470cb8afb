import { StyleSheet } from 'react-native';

import { Picture } from './Picture';
import { radii, sizes } from '../constants/theme';

export function Thumbnail({ size = sizes.thumbnail, ...pictureProps }) {
  return <Picture style={[styles.thumbnail, { width: size, height: size }]} {...pictureProps} />;
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.control }
});
