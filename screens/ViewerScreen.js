import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '../components/Badge';
import { IconButton } from '../components/IconButton';
import { Picture } from '../components/Picture';
import { colors, spacing } from '../constants/theme';
import { useZoom } from '../hooks/useZoom';
import { fitSize } from '../libs/geometry';

/** Route params: `image`, a `Picture` image with `width` and `height`, and its `label`. */
export function ViewerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { image, label } = route.params;
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const viewport = { width, height };
  const size = fitSize(image, viewport);
  const { gesture, zoomStyle, isZoomed, toggleZoom } = useZoom(size, viewport);

  return (
    <View style={styles.viewer}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.viewport}>
          <Animated.View style={zoomStyle}>
            <Picture image={image} label={label} allowDownscaling={false} style={size} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.bar, { top: insets.top + spacing.md }]}>
        <IconButton
          icon="x"
          label={t('common.close')}
          color="onPrimary"
          onPress={() => navigation.goBack()}
          style={styles.button}
        />
        <Badge tone="overlay" label={label} style={styles.label} />
        <IconButton
          icon={isZoomed ? 'zoom-out' : 'zoom-in'}
          label={t(isZoomed ? 'result.zoomOut' : 'result.zoomIn')}
          color="onPrimary"
          onPress={toggleZoom}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewer },
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md
  },
  label: { flexShrink: 1 },
  button: { backgroundColor: colors.scrim }
});
