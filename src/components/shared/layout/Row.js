import { StyleSheet, View } from 'react-native';

import { GAP } from '#constants/sizes';

/** Children side by side; `spread` pushes them to the two ends. */
export default function Row({ spread, style, ...props }) {
  return <View style={[styles.row, spread && styles.spread, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.small },
  spread: { justifyContent: 'space-between' },
});
