import { Text } from 'react-native';

import { colors, typography } from '../constants/theme';

/** `variant` is a key of `typography`, and `color` a key of `colors`. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  return (
    <Text
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style
      ]}
      {...textProps}
    />
  );
}
