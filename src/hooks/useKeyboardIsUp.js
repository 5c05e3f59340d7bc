import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// iOS hides the keyboard for a gun by showing an empty one.
const LOWEST_KEYBOARD = 100;

export default function useKeyboardIsUp() {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) =>
        setIsUp(endCoordinates.height > LOWEST_KEYBOARD),
      ),
      Keyboard.addListener('keyboardDidHide', () => setIsUp(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isUp;
}
