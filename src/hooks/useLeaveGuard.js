import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useWording } from '#context/WordingContext';

/** Asks before a form's unsaved changes are left behind. Returns a way to leave unasked. */
export default function useLeaveGuard(form, ask) {
  const navigation = useNavigation();
  const { t } = useWording();
  const isLeaving = useRef(false);

  usePreventRemove(form.isDirty, async ({ data }) => {
    const mayLeave =
      isLeaving.current ||
      (await ask({
        title: t('common.discardTitle'),
        message: t('common.discardMessage'),
        yes: t('common.discard'),
        no: t('common.keepEditing'),
        tone: 'bad',
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return function leaveUnasked(leave = navigation.goBack) {
    isLeaving.current = true;
    leave();
  };
}
