import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

// Smaller text is illegible, so content that is still too tall at this scale has to scroll.
const MIN_SCALE = 0.6;

/** Lays `children` out at full size, and draws them smaller if they are taller than `maxHeight`. */
export function ScaleToFit({ maxHeight, children }) {
  const [height, setHeight] = useState(0);
  const scale = height > maxHeight ? Math.max(MIN_SCALE, maxHeight / height) : 1;

  return (
    <View style={[styles.frame, { maxHeight: Math.max(maxHeight, height * scale) }]}>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.content, { transform: [{ scale }] }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  content: { transformOrigin: 'top' }
});
