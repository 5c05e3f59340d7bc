import { LOOSE_UNITS } from '#constants/trade';
import { useWording } from '#context/WordingContext';

import AppText from '../layout/AppText';
import NumberField from './NumberField';

/** An input for a quantity, followed by its unit. */
export default function QuantityField({ unit, ...props }) {
  const { t } = useWording();
  return (
    <NumberField
      inputMode={LOOSE_UNITS.includes(unit) ? 'decimal' : 'numeric'}
      after={<AppText tone="muted">{t(`units.${unit}`)}</AppText>}
      tooLarge={t('refusals.quantityTooLarge')}
      {...props}
    />
  );
}
