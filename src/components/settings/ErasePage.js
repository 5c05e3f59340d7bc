import { useNavigation } from '@react-navigation/native';

import {
  ActionButton,
  Masthead,
  Notice,
  Page,
  PageBody,
  PageFooter,
  QuestionSheet,
  RowGroup,
} from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import useQuestion from '#hooks/useQuestion';
import useTask from '#hooks/useTask';

import BackupRow from './BackupRow';

/** A deletion that cannot be undone: what will go, the offer of a backup, and a last question. */
export default function ErasePage({ title, warning, onErase, children }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const { ask, question } = useQuestion();
  const { run, running } = useTask();

  async function confirm() {
    const isAgreed = await ask({
      title: t('erase.sure'),
      message: warning,
      yes: t('erase.forGood'),
      tone: 'bad',
    });
    if (isAgreed) await run('erase', onErase);
  }

  return (
    <Page>
      <Masthead title={title} onBack={navigation.goBack} />
      <PageBody>
        <Notice tone="bad">{warning}</Notice>
        {children}
        <RowGroup label={t('erase.backUpFirst')}>
          <BackupRow />
        </RowGroup>
      </PageBody>
      <PageFooter>
        <ActionButton
          tone="bad"
          icon="trash-outline"
          label={title}
          busy={running !== null}
          onPress={confirm}
        />
      </PageFooter>
      <QuestionSheet question={question} />
    </Page>
  );
}
