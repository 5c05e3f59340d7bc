import { ChoiceSheet, QuestionSheet } from '#components/shared/index';
import { useWording } from '#context/WordingContext';

/** The questions that useSelling asks. */
export default function SellingSheets({ selling }) {
  const { t, money } = useWording();
  if (!selling.twins) return <QuestionSheet question={selling.question} />;
  return (
    <ChoiceSheet
      title={t('pos.whichProduct')}
      hint={t('pos.sharedBarcode')}
      options={selling.twins.map((product) => ({
        value: product.id,
        label: product.name,
        detail: money(product.salePrice),
      }))}
      onChange={(id) => selling.add(selling.twins.find((product) => product.id === id))}
      onClose={selling.closeTwins}
    />
  );
}
