import { StyleSheet, View } from 'react-native';

import { CORNER, GAP } from '#constants/sizes';
import { usePalette } from '#context/PaletteContext';

/** A rounded surface with a faint tinted shadow. */
export default function Card({ style, ...props }) {
  const palette = usePalette();
  const surface = { backgroundColor: palette.card, boxShadow: palette.cardShadow };
  return <View style={[styles.card, surface, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER.card, padding: GAP.medium, gap: GAP.small },
});
