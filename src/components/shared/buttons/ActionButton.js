import { ActivityIndicator, StyleSheet } from 'react-native';

import { CORNER, GAP } from '#constants/sizes';
import { usePalette } from '#context/PaletteContext';

import AppText from '../layout/AppText';
import Icon from '../layout/Icon';
import Tappable from './Tappable';

/** The filled main button or, given a `tone`, an outlined one. `figure` sits at its far end. */
export default function ActionButton(props) {
  const { label, icon, figure, tone, busy, disabled, grow, style, onPress } = props;
  const palette = usePalette();
  const ink = tone ?? 'onPrimary';
  const surface = tone
    ? { backgroundColor: palette.card, borderColor: palette.border, borderWidth: 1.5 }
    : { backgroundColor: palette.primary, boxShadow: palette.raisedShadow };

  return (
    <Tappable
      label={label}
      accessibilityHint={figure}
      disabled={disabled || busy}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.button, surface, grow && styles.grow, figure && styles.spread, style]}
    >
      {busy && <ActivityIndicator color={palette[ink]} />}
      {icon && !busy && <Icon name={icon} tone={ink} />}
      <AppText variant={tone ? 'strong' : 'button'} tone={ink} centered style={styles.label}>
        {label}
      </AppText>
      {figure && (
        <AppText variant="section" tone={ink}>
          {figure}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: GAP.small,
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: GAP.tiny,
    borderRadius: CORNER.button,
  },
  grow: { flexGrow: 1, flexShrink: 1 },
  spread: {
    justifyContent: 'space-between',
    alignContent: 'center',
    flexWrap: 'wrap',
    paddingHorizontal: GAP.medium,
  },
  label: { flexShrink: 1 },
});
