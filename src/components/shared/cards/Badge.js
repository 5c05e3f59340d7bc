import { StyleSheet, View } from 'react-native';

import { GAP } from '#constants/sizes';
import { usePalette } from '#context/PaletteContext';

import AppText from '../layout/AppText';

/** A short status on a tint of its tone. */
export default function Badge({ tone, children }) {
  const palette = usePalette();
  return (
    <View style={[styles.badge, { backgroundColor: palette[`${tone}Tint`] }]}>
      <AppText variant="tag" tone={tone}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: GAP.small, paddingVertical: 1, borderRadius: GAP.small },
});
