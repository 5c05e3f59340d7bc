import { StyleSheet, View } from 'react-native';

/**
 * With no input focused, Android gives a gun's keys to the first focusable view, and its Enter
 * presses that view. Put first, this takes them instead of Back or Close.
 */
export default function GunSink() {
  return <View focusable collapsable={false} aria-hidden style={styles.sink} />;
}

const styles = StyleSheet.create({
  sink: { position: 'absolute', width: 1, height: 1 },
});
