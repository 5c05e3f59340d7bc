import { StyleSheet, Switch, View } from 'react-native';

import { usePalette } from '#context/PaletteContext';

import Tappable from '../buttons/Tappable';
import ListRow from '../cards/ListRow';

/** A row that switches something on or off. The whole row is the target, not the small switch. */
export default function SwitchRow({ value, onChange, ...row }) {
  const palette = usePalette();
  return (
    <Tappable role="switch" label={row.title} aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow {...row}>
        <View aria-hidden style={styles.picture}>
          <Switch
            value={value}
            thumbColor={palette.paper}
            trackColor={{ false: palette.switchedOff, true: palette.primary }}
          />
        </View>
      </ListRow>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
