import { CURRENCIES } from '#constants/trade';
import { useWording } from '#context/WordingContext';
import { ChoiceRow, RowGroup } from '#components/shared/index';

/** The shop's currency, in a card of its own. */
export default function CurrencyRow({ value, onChange, hint }) {
  const { t } = useWording();
  const options = Object.entries(CURRENCIES).map(([code, { symbol }]) => ({
    value: code,
    label: t(`currencies.${code}`),
    detail: symbol,
  }));
  return (
    <RowGroup hint={hint}>
      <ChoiceRow
        icon="cash-outline"
        title={t('settings.currency')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </RowGroup>
  );
}
