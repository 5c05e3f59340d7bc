import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { usePalette } from '#context/PaletteContext';
import { useWording } from '#context/WordingContext';

const POINTING = ['arrow-back', 'arrow-forward', 'chevron-forward'];

/** An Ionicon in a palette tone. Arrows turn with the language. */
export default function Icon({ name, size = 20, tone = 'text' }) {
  const palette = usePalette();
  const { isUrdu } = useWording();
  const style = isUrdu && POINTING.includes(name) && styles.mirrored;
  return <Ionicons name={name} size={size} color={palette[tone]} style={style} aria-hidden />;
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
