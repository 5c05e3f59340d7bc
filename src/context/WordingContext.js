import { createContext, useContext, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import createWording from '#locales/createWording';
import i18n from '#locales/i18n';

const WordingContext = createContext(null);

/** Gives the texts of `language`, and turns the layout at once to match it. */
export function WordingProvider({ language, currency, onDirection, children }) {
  const { t } = useTranslation(undefined, { i18n, lng: language });
  const wording = useMemo(() => createWording(language, currency, t), [language, currency, t]);
  const { direction } = wording;

  useEffect(() => {
    onDirection?.(direction);
  }, [direction, onDirection]);

  return (
    <WordingContext value={wording}>
      <View testID="layout" style={{ flex: 1, direction }}>
        {children}
      </View>
    </WordingContext>
  );
}

export function useWording() {
  return useContext(WordingContext);
}
