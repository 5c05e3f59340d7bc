import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '#context/PaletteContext';

import Labelled from '../layout/Labelled';
import Card from './Card';

/** A few rows in one card, ruled apart. */
export default function RowGroup({ children, ...labels }) {
  const palette = usePalette();
  const divider = { borderTopWidth: 1, borderTopColor: palette.border };
  return (
    <Labelled {...labels}>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, position) => (
          <View key={row.key} style={position > 0 && divider}>
            {row}
          </View>
        ))}
      </Card>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
});
