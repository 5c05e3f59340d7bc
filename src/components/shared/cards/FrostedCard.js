import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';

import { CORNER, GAP } from '#constants/sizes';
import { usePalette } from '#context/PaletteContext';

/** The card that holds a balance inside the gradient header. */
export default function FrostedCard({ children }) {
  const palette = usePalette();
  return (
    <BlurView tint={palette.scheme} style={[styles.frame, { borderColor: palette.glassBorder }]}>
      <View style={[styles.face, { backgroundColor: palette.frost }]}>{children}</View>
    </BlurView>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CORNER.card, borderWidth: 1, overflow: 'hidden' },
  face: { paddingHorizontal: GAP.medium, paddingVertical: 12, gap: GAP.tiny },
});
