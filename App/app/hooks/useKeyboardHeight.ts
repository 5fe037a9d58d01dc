import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** The height of the iOS keyboard; zero on other platforms. */
export default function useKeyboardHeight(enabled: boolean): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    if (Platform.OS !== 'ios' || !enabled) return;
    const listeners = [
      Keyboard.addListener('keyboardWillShow', event => {
        Keyboard.scheduleLayoutAnimation(event);
        setHeight(event.endCoordinates.height);
      }),
      Keyboard.addListener('keyboardWillHide', () => setHeight(0)),
    ];
    return () => {
      listeners.forEach(listener => listener.remove());
      setHeight(0);
    };
  }, [enabled]);
  return height;
}
