import { StyleSheet, View } from 'react-native';

import { MixedText } from '#components/shared/index';
import { GAP } from '#constants/sizes';
import { usePalette } from '#context/PaletteContext';
import { hasUrdu } from '#rules/text';

const SCREEN_WIDTHS = { 58: 250, 80: 328 };

/** A slip as it will come out of a thermal printer. `ref` is the paper, for taking its picture. */
export default function SlipPaper({ slip, ref }) {
  const { paper, ink, cardShadow } = usePalette();

  function words(text, { isStrong }, layout) {
    const urduFace = isStrong ? styles.urduStrong : styles.urdu;
    const latinFace = isStrong ? styles.latinStrong : styles.latin;
    return (
      <MixedText
        latinFont={latinFace.fontFamily}
        maxFontSizeMultiplier={1.3}
        style={[hasUrdu(text) ? urduFace : latinFace, layout, { color: ink }]}
      >
        {text}
      </MixedText>
    );
  }

  function content(row) {
    if (row.type === 'rule') return <View style={[styles.dashes, { borderColor: ink }]} />;
    if (row.type === 'centered') return words(row.text, row, { textAlign: 'center' });
    return (
      <>
        {words(row.text, row, { textAlign: 'left', flexShrink: 1 })}
        {row.figure !== '' && <View style={styles.figure}>{words(row.figure, row)}</View>}
      </>
    );
  }

  return (
    <View style={[styles.sheet, { width: SCREEN_WIDTHS[slip.width], boxShadow: cardShadow }]}>
      <View
        ref={ref}
        testID="slip"
        collapsable={false}
        style={[styles.paper, { backgroundColor: paper }]}
      >
        {slip.rows.map((row, position) => (
          <View key={position} style={styles[row.type]}>
            {content(row)}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { alignSelf: 'center', maxWidth: '100%' },
  paper: { padding: 14 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.small },
  figure: { flexGrow: 1, alignItems: 'flex-end' },
  // iOS dashes a border only if it goes all the way round, so the rule shows the top of a box.
  rule: { height: 1, marginVertical: 6, overflow: 'hidden' },
  dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed' },
  latin: { fontFamily: 'MonoRegular', fontSize: 12, lineHeight: 19 },
  latinStrong: { fontFamily: 'MonoBold', fontSize: 14, lineHeight: 21 },
  urdu: { fontFamily: 'NaskhRegular', fontSize: 14, lineHeight: 24 },
  urduStrong: { fontFamily: 'NaskhBold', fontSize: 16, lineHeight: 28 },
});
