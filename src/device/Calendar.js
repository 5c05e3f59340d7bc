import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';

const EARLIEST = new Date(2000, 0, 1);

/** The system's date picker: a dialog on Android, and a calendar in place on iOS. */
export default function Calendar({ date, latest, scheme, onPick, onDismiss }) {
  // Android resets the open dialog whenever it is given a new handler.
  const [handlers] = useState({ onValueChange: (event, picked) => onPick(picked), onDismiss });
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={date}
      minimumDate={EARLIEST}
      maximumDate={latest}
      themeVariant={scheme}
      {...handlers}
    />
  );
}
