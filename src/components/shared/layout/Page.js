import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { usePalette } from '#context/PaletteContext';

/** A screen's ground. It shrinks for the keyboard, which edge-to-edge Android does not do itself. */
export default function Page({ children }) {
  const palette = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: palette.page }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
