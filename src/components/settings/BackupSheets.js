import {
  ActionButton,
  Notice,
  ProgressSheet,
  QuestionSheet,
  Sheet,
} from '#components/shared/index';
import { useWording } from '#context/WordingContext';

/** The question, the progress and any failure of useBackup. */
export default function BackupSheets({ backup: { question, progress, failure, dismissFailure } }) {
  const { t } = useWording();
  if (progress) return <ProgressSheet {...progress} />;
  if (!failure) return <QuestionSheet question={question} />;
  return (
    <Sheet
      title={failure.title}
      footer={<ActionButton label={t('common.ok')} onPress={dismissFailure} />}
      onClose={dismissFailure}
    >
      <Notice tone="bad">{failure.message}</Notice>
    </Sheet>
  );
}
