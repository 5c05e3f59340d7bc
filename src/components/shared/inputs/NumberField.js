import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import TextField from './TextField';

// A gun sends a key every few milliseconds. No thumb is this fast.
const BURST_GAP_MS = 80;
// Nine digits in a row are beyond every limit.
const BARCODE_LIKE = /\d{9}/;

/**
 * An input for a figure. When a barcode gun is fired into it by mistake, it goes back to the value
 * it had before the first of those keys and shows `tooLarge`.
 */
export default function NumberField(props) {
  const { value, onChangeText, onSubmitEditing, tooLarge, error, ...field } = props;
  const burst = useRef({ lastKeyAt: 0 });
  const [wasRefused, setWasRefused] = useState(false);

  function change(text) {
    const now = Date.now();
    if (now - burst.current.lastKeyAt > BURST_GAP_MS) burst.current = { valueBefore: value };
    const isRefused = burst.current.isRefused || BARCODE_LIKE.test(text);
    burst.current = { ...burst.current, lastKeyAt: now, isRefused };

    setWasRefused(isRefused);
    onChangeText(isRefused ? burst.current.valueBefore : text);
  }

  // The gun ends with Enter, which must not save the form.
  function submit() {
    const { isRefused } = burst.current;
    burst.current = { lastKeyAt: 0 };
    if (!isRefused) onSubmitEditing?.();
  }

  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      value={value}
      onChangeText={change}
      onSubmitEditing={submit}
      error={wasRefused ? tooLarge : error}
      style={styles.figure}
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  figure: { fontFamily: 'InterExtraBold', fontSize: 18 },
});
