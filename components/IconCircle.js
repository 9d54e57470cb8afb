import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { colors, radii, sizes } from '../constants/theme';

const TONES = {
  primary: { color: 'primaryDark', background: 'primaryTint' },
  neutral: { color: 'textMuted', background: 'surfaceMuted' },
  success: { color: 'success', background: 'successTint' }
};

/** A decorative icon on a tinted disc, for the start of a row. */
export function IconCircle({ icon, tone = 'primary' }) {
  const { color, background } = TONES[tone];

  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round
  }
});
