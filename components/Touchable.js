import * as Haptics from 'expo-haptics';
import { Pressable, StyleSheet } from 'react-native';

/** Anything that can be tapped. It shows the press, and with `haptic` lets it be felt. */
export function Touchable({ label, role = 'button', haptic, disabled, onPress, style, ...props }) {
  function press(event) {
    if (haptic) Haptics.selectionAsync();
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.55 } });
