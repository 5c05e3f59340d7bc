import { Pressable, StyleSheet } from 'react-native';

/**
 * Anything that can be pressed. It dims under the thumb, and `label` is what a
 * screen reader says.
 */
export default function Tappable({ label, role = 'button', disabled, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
