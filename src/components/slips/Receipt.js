import { useRef } from 'react';

import { PageBody, PageFooter } from '#components/shared/index';
import { useShop } from '#context/ShopContext';
import { useWording } from '#context/WordingContext';
import useReading from '#hooks/useReading';
import { billNumber } from '#rules/bill';
import receiptSlip from '#rules/slips/receipt';
import { getCustomer } from '#services/customers';

import SlipButtons from './SlipButtons';
import SlipPaper from './SlipPaper';

/** A bill's receipt over the buttons that share it. Children are more buttons. */
export default function Receipt({ bill, children }) {
  const wording = useWording();
  const { shop, preferences } = useShop();
  const customer = useReading(getCustomer, bill.customerId).data;
  const paper = useRef(null);
  const slip = {
    rows: receiptSlip(wording, shop, bill),
    width: preferences.receiptWidth,
    name: billNumber(bill),
    phone: customer?.phone,
  };

  return (
    <>
      <PageBody>
        <SlipPaper ref={paper} slip={slip} />
      </PageBody>
      <PageFooter>
        <SlipButtons slip={slip} paper={paper} />
        {children}
      </PageFooter>
    </>
  );
}
