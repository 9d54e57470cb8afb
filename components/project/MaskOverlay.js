import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';

const FADE_DURATION_MS = 150;

/** Fills its parent with a mask of the API's placement, in `color`, a key of `colors`. */
export function MaskOverlay({ uri, color, opacity, label }) {
  return (
    <Image
      source={{ uri }}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      allowDownscaling={false}
      cachePolicy="none"
      contentFit="fill"
      draggable={false}
      tintColor={colors[color]}
      transition={FADE_DURATION_MS}
      style={[StyleSheet.absoluteFill, { opacity }]}
    />
  );
}
