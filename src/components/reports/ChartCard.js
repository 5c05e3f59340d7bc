import { StyleSheet } from 'react-native';

import { Card, FigureRow, Row } from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import { chartPeriods } from '#rules/chart';

import Chart from './Chart';

function labelsOf({ shortDay, month }, name) {
  if (name.length === 10) return { label: shortDay(name), axisLabel: shortDay(name) };
  if (name.length === 4) return { label: name, axisLabel: name };
  return { label: `${month(name)} ${name.slice(0, 4)}`, axisLabel: month(name) };
}

/** One of a report's figures, 'sales' or 'profit', over its chart. Children are its badges. */
export default function ChartCard({ report, figure, title, Marks, children }) {
  const wording = useWording();
  const points = chartPeriods(report).map((period) => ({
    ...labelsOf(wording, period.name),
    amount: period[figure],
  }));
  const total = report[figure];

  return (
    <Card testID={`${figure}-chart`}>
      <FigureRow
        large
        label={title}
        figure={wording.money(total)}
        tone={total < 0 ? 'bad' : 'text'}
      />
      {children && <Row style={styles.badges}>{children}</Row>}
      <Chart key={report.from + report.to} points={points} Marks={Marks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: 'wrap' },
});
