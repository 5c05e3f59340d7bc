import Refusal from '#rules/Refusal';
import slipAsPage, { slipFonts } from '#rules/slips/asPage';

// WhatsApp's limit is 65,536 characters, but Urdu grows sixfold in a link, and Android refuses to
// pass more than about half a megabyte between apps.
const LONGEST_MESSAGE = 20_000;

/** Opens WhatsApp with the text ready to send to `phone`, or on its picker if there is none. */
export async function openWhatsApp({ links }, phone, text) {
  if (text.length > LONGEST_MESSAGE) throw new Refusal('receipt.tooLongForWhatsApp');
  try {
    await links.open(`https://wa.me/${phone?.slice(1) ?? ''}?text=${encodeURIComponent(text)}`);
  } catch {
    // The phone's own error quotes the link, with the customer's number and balance in it.
    throw new Refusal('receipt.noWhatsApp');
  }
}

/** Makes a PDF of a slip, `width` millimetres wide, and returns its uri. */
export async function makeSlipPdf({ printer, files }, wording, { rows, width, name }) {
  const fonts = {};
  for (const family of slipFonts(rows)) fonts[family] = await printer.readFont(family);
  const uri = await printer.makePdf(slipAsPage(rows, wording, width, fonts));
  return files.rename(uri, `${name}.pdf`);
}
