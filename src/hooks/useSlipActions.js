import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useTask from '#hooks/useTask';
import Refusal from '#rules/Refusal';
import slipAsText from '#rules/slips/asText';
import { makeSlipPdf, openWhatsApp } from '#services/sharing';

/** The ways to hand over a slip, `{ rows, width, name, phone }`. `paper` is its preview's ref. */
export default function useSlipActions(slip, paper) {
  const { device } = useParts();
  const wording = useWording();
  const { run, running } = useTask();
  const makePdf = () => makeSlipPdf(device, wording, slip);

  async function shareImage() {
    const picture = await device.pictures.captureView(paper.current);
    await device.files.share(await device.files.rename(picture, `${slip.name}.png`), 'image/png');
  }

  async function print() {
    const pdf = await makePdf();
    await device.printer.print(pdf).catch(() => {
      throw new Refusal('receipt.printFailed');
    });
  }

  return {
    running,
    sendText: () =>
      run('text', () => openWhatsApp(device, slip.phone, slipAsText(slip.rows, wording))),
    shareImage: () => run('image', shareImage),
    print: () => run('print', print),
    sharePdf: () => run('pdf', async () => device.files.share(await makePdf(), 'application/pdf')),
  };
}
