import { StyleSheet } from 'react-native';

import AppText from '../layout/AppText';
import Row from '../layout/Row';

/** A line of a summary card: what the figure is, and the figure. */
export default function FigureRow({ label, figure, tone, large }) {
  return (
    <Row spread accessible aria-label={`${label}: ${figure}`}>
      <AppText style={styles.label}>{label}</AppText>
      <AppText variant={large ? 'section' : 'strong'} tone={tone}>
        {figure}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
});
