import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { useParts } from '#context/PartsContext';
import useSearchText from '#hooks/useSearchText';
import { looksLikeBarcode, withoutTypedText } from '#rules/barcode';
import { createGunText } from '#rules/scanning';
import { findByBarcode } from '#services/productLookup';

/**
 * The search box at the counter, which is also where a barcode gun types. It holds the focus
 * whenever nothing covers it, and raises the keyboard only when tapped.
 */
export default function useCounterSearch({ onBarcode, isCovered }) {
  const { db } = useParts();
  const input = useRef(null);
  const [gunText] = useState(createGunText);
  const [query, search] = useSearchText();
  const [isTyping, setIsTyping] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (isCovered) return;
      // The phone decides about the keyboard only at the moment that focus arrives.
      if (isTyping) input.current.blur();
      input.current.focus();
    }, [isCovered, isTyping]),
  );

  function stopTyping() {
    if (isTyping) input.current.blur();
    setIsTyping(false);
  }

  function clear() {
    input.current.clear();
    search('');
    search.flush();
  }

  function onChangeText(text) {
    gunText.noteChange(text);
    search(gunText.unused(text));
  }

  async function onSubmitEditing({ nativeEvent: { text } }) {
    const entered = gunText.unused(text).trim();
    stopTyping();
    if (entered === '') return;
    const isCode = looksLikeBarcode(withoutTypedText(entered));
    if (!isCode && (await findByBarcode(db, entered)).length === 0) return;

    gunText.markUsed(text);
    clear();
    onBarcode(entered);
  }

  const field = {
    ref: input,
    submitBehavior: 'submit',
    blurOnSubmit: false,
    showSoftInputOnFocus: isTyping,
    onPress: () => setIsTyping(true),
    onChangeText,
    onSubmitEditing,
  };
  return { query, clear, stopTyping, field };
}
