import { StyleSheet, View } from 'react-native';

import { CORNER, TOUCH_TARGET } from '#constants/sizes';
import { usePalette } from '#context/PaletteContext';

import AppText from '../layout/AppText';
import Icon from '../layout/Icon';
import Tappable from './Tappable';

/** A round translucent button for the gradient; with a `caption` it grows into a pill. */
export default function GlassButton({ icon, label, caption, count, onPress }) {
  const palette = usePalette();
  const glass = { backgroundColor: palette.glass, borderColor: palette.glassBorder };
  return (
    <Tappable label={label ?? caption} onPress={onPress} style={[styles.button, glass]}>
      <Icon name={icon} size={caption ? 18 : 22} tone="onPrimary" />
      {caption && (
        <AppText variant="label" tone="onPrimary">
          {caption}
        </AppText>
      )}
      {count > 0 && (
        <View style={[styles.count, { backgroundColor: palette.paper }]}>
          <AppText variant="tag" tone="brand" centered>
            {count}
          </AppText>
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    borderRadius: CORNER.pill,
    borderWidth: 1,
  },
  count: { minWidth: 22, paddingHorizontal: 6, paddingVertical: 2, borderRadius: CORNER.pill },
});
