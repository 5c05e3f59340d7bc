import { useWording } from '#context/WordingContext';

import ActionButton from '../buttons/ActionButton';
import AppText from '../layout/AppText';
import Row from '../layout/Row';
import SheetFrame from './SheetFrame';

/**
 * A bottom sheet, with SheetFrame's props. While there is a `question` from useQuestion, that takes
 * the place of its content: on iOS, closing one modal over another can leave the screen dead.
 */
export default function Sheet({ question, ...frame }) {
  const { t } = useWording();
  if (!question) return <SheetFrame {...frame} />;

  const { title, message, yes, no = t('common.cancel'), tone, answer } = question;
  const footer = (
    <Row>
      <ActionButton grow tone="text" label={no} onPress={() => answer(false)} />
      <ActionButton grow tone={tone} label={yes} onPress={() => answer(true)} />
    </Row>
  );
  return (
    <SheetFrame title={title} onClose={() => answer(false)} footer={footer}>
      <AppText>{message}</AppText>
    </SheetFrame>
  );
}
