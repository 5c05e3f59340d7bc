import { useMemo } from 'react';
import Toast from 'react-native-toast-message';

import useExplain from '#hooks/useExplain';

function show(tone, text) {
  Toast.show({ type: 'notice', text1: text, props: { tone } });
}

/** Brief messages at the top of the screen. */
export default function useToast() {
  const explain = useExplain();
  return useMemo(
    () => ({
      done: (text) => show('good', text),
      failed: (error) => show('bad', explain(error)),
    }),
    [explain],
  );
}
