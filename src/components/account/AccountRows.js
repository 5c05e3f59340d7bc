import { ListRow, QuestionSheet, RowGroup } from '#components/shared/index';
import { useParts } from '#context/PartsContext';
import { useWording } from '#context/WordingContext';
import useSignIn from '#hooks/account/useSignIn';
import useSyncStatus from '#hooks/account/useSyncStatus';
import useQuestion from '#hooks/useQuestion';
import useReading from '#hooks/useReading';
import useTask from '#hooks/useTask';
import { getAccount, retryRejected } from '#services/sync/account';

import SignInSheets from './SignInSheets';

/** The Account group of the settings. */
export default function AccountRows() {
  const { t, explain, moment } = useWording();
  const { db, sync } = useParts();
  const account = useReading(getAccount).data;
  const { status, error } = useSyncStatus();
  const signIn = useSignIn();
  const { ask, question } = useQuestion();
  const { run } = useTask();
  if (!account) return null;

  const { email, lastSyncedAt, waiting } = account;
  const syncDetails = [
    t(`syncStatuses.${status}`),
    lastSyncedAt && t('account.lastSynced', { moment: moment(lastSyncedAt) }),
    waiting > 0 && t('account.waiting', { count: waiting }),
  ];

  async function syncNow() {
    await retryRejected(db);
    sync.run();
  }

  async function signOut() {
    const isAgreed = await ask({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      yes: t('account.signOut'),
    });
    if (isAgreed) await sync.signOut();
  }

  return (
    <>
      <RowGroup label={t('account.title')} error={error && explain(error)}>
        {email && <ListRow tile={{ icon: 'person-circle-outline' }} title={email} />}
        {(!email || error?.reason === 'sync.signInAgain') && (
          <ListRow
            tile={{ icon: 'logo-google' }}
            title={t('account.signIn')}
            subtitle={t(signIn.isBusy ? 'account.signingIn' : 'account.signInHint')}
            onPress={signIn.start}
          />
        )}
        {email && (
          <ListRow
            tile={{ icon: 'sync-outline' }}
            title={t('account.syncNow')}
            subtitle={syncDetails.filter(Boolean).join('\n')}
            onPress={() => run('sync', syncNow)}
          />
        )}
        {email && (
          <ListRow
            tile={{ icon: 'log-out-outline' }}
            title={t('account.signOut')}
            onPress={() => run('signOut', signOut)}
          />
        )}
      </RowGroup>
      <SignInSheets signIn={signIn} />
      <QuestionSheet question={question} />
    </>
  );
}
