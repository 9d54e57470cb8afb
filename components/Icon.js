import Feather from '@expo/vector-icons/Feather';

import { colors, sizes } from '../constants/theme';

/** A decorative Feather icon. `color` is a key of `colors`. */
export function Icon({ name, color = 'text', size = sizes.icon }) {
  return <Feather name={name} color={colors[color]} size={size} aria-hidden />;
}
