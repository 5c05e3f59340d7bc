import { StyleSheet, View } from 'react-native';

import { CORNER, TOUCH_TARGET } from '#constants/sizes';
import { usePalette } from '#context/PaletteContext';

import Icon from '../layout/Icon';
import Tappable from './Tappable';

/** An icon with a thumb-sized target, bare or on a tinted square. */
export default function IconButton({ icon, tone = 'muted', tinted, ...props }) {
  const palette = usePalette();
  return (
    <Tappable style={styles.target} {...props}>
      <View style={[styles.face, tinted && { backgroundColor: palette[`${tone}Tint`] }]}>
        <Icon name={icon} tone={tone} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 6 },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.tile },
});
