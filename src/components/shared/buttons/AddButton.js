import { StyleSheet } from 'react-native';

import { CORNER, GAP } from '#constants/sizes';
import { usePalette } from '#context/PaletteContext';

import Icon from '../layout/Icon';
import Tappable from './Tappable';

/** The round button that floats over a tab's list. */
export default function AddButton({ icon = 'add', label, onPress }) {
  const palette = usePalette();
  const surface = { backgroundColor: palette.primary, boxShadow: palette.raisedShadow };
  return (
    <Tappable label={label} onPress={onPress} style={[styles.button, surface]}>
      <Icon name={icon} size={26} tone="onPrimary" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    end: GAP.medium,
    bottom: GAP.medium,
    width: 58,
    height: 58,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
