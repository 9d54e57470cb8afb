import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { radii, sizes } from '../constants/theme';

/** `label` is read by screen readers only. */
export function IconButton({ icon, label, color, size = sizes.iconLarge, style, ...otherProps }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...otherProps}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round
  }
});
