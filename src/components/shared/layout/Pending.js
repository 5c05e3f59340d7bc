import { ActivityIndicator, StyleSheet } from 'react-native';

import { GAP } from '#constants/sizes';
import { usePalette } from '#context/PaletteContext';
import { useWording } from '#context/WordingContext';

import BlankSlate from './BlankSlate';

/** Stands in for a reading that has no data yet: a spinner, or its failure with a retry. */
export default function Pending({ reading }) {
  const palette = usePalette();
  const { t, explain } = useWording();
  if (!reading.error) {
    return (
      <ActivityIndicator
        size="large"
        color={palette.accent}
        aria-label={t('common.loading')}
        style={styles.spinner}
      />
    );
  }
  return (
    <BlankSlate
      icon="alert-circle-outline"
      tone="bad"
      title={t('common.couldNotLoad')}
      message={explain(reading.error)}
      action={{ label: t('common.tryAgain'), onPress: reading.retry }}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1, padding: GAP.large },
});
