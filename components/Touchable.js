import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: it shrinks and dims a little while pressed. */
export function Touchable({ style, role = 'button', ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: 0.98 }] }
});
