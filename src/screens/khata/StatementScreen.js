import RangeChips from '#components/reports/RangeChips';
import { Masthead, Page, PageBody, PageFooter, Pending } from '#components/shared/index';
import SlipButtons from '#components/slips/SlipButtons';
import SlipPaper from '#components/slips/SlipPaper';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import useDateRange from '#hooks/reports/useDateRange';
import useReading from '#hooks/useReading';
import { centered } from '#rules/slips/rows';
import statementSlip from '#rules/slips/statement';
import { getStatement } from '#services/history';

// Years of entries would take seconds to draw. What is sent is always whole.
const PREVIEW_ENDS = 100;

/** A customer's entries between two days, to send or print. */
export default function StatementScreen({ navigation, route }) {
  const wording = useWording();
  const { t } = wording;
  const { shop } = useShop();
  const range = useDateRange('thirtyDays');
  const reading = useReading(getStatement, { customerId: route.params.customerId, ...range.days });
  const statement = reading.data;
  const slip = statement && {
    rows: statementSlip(wording, shop, statement),
    width: 80,
    name: `statement-${statement.to}`,
    phone: statement.customer.phone,
  };

  function shortened(rows) {
    if (rows.length <= 2 * PREVIEW_ENDS) return rows;
    return [
      ...rows.slice(0, PREVIEW_ENDS),
      centered(t('khata.moreWhenSent')),
      ...rows.slice(-PREVIEW_ENDS),
    ];
  }

  return (
    <Page>
      <Masthead title={t('khata.statement')} onBack={navigation.goBack}>
        <RangeChips presets={['thirtyDays', 'month', 'year']} range={range} />
      </Masthead>
      {slip ? (
        <>
          <PageBody>
            <SlipPaper slip={{ ...slip, rows: shortened(slip.rows) }} />
          </PageBody>
          <PageFooter>
            <SlipButtons slip={slip} />
          </PageFooter>
        </>
      ) : (
        <Pending reading={reading} />
      )}
    </Page>
  );
}
