import { BlankSlate, Masthead, Page } from '#components/shared/index';
import { useWording } from '#context/WordingContext';
import Refusal from '#rules/Refusal';

/** The whole screen, when the app could not start or could not draw. */
export default function Recovery({ error, onRetry }) {
  const { t, explain } = useWording();
  return (
    <Page>
      <Masthead title={t('common.appName')} />
      <BlankSlate
        icon="construct-outline"
        tone="warning"
        title={t('common.crashTitle')}
        message={error instanceof Refusal ? explain(error) : t('common.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </Page>
  );
}
