import { useWording } from '#context/WordingContext';

import ActionButton from '../buttons/ActionButton';
import AppText from '../layout/AppText';
import Row from '../layout/Row';
import Sheet from './Sheet';

/** Asks before a step is taken. `question` comes from useQuestion, and is null until one is asked. */
export default function QuestionSheet({ question }) {
  const { t } = useWording();
  if (!question) return null;

  const { title, message, yes, no = t('common.cancel'), tone, answer } = question;
  const footer = (
    <Row>
      <ActionButton grow tone="text" label={no} onPress={() => answer(false)} />
      <ActionButton grow tone={tone} label={yes} onPress={() => answer(true)} />
    </Row>
  );
  return (
    <Sheet title={title} onClose={() => answer(false)} footer={footer}>
      <AppText>{message}</AppText>
    </Sheet>
  );
}
