import { KeyboardAvoidingView, StyleSheet } from 'react-native';

import { usePalette } from '#context/PaletteContext';

import GunSink from './GunSink';

/**
 * A screen's ground. It shrinks for the keyboard, which edge-to-edge Android does
 * not do itself.
 */
export default function Page({ children }) {
  const palette = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { backgroundColor: palette.page }]}
    >
      <GunSink />
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
