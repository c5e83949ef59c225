import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Closes the screen one render after `closeScreen`, by when a `DiscardGuard` has been released. */
export function useCloseScreen() {
  const navigation = useNavigation();
  const [isClosing, setIsClosing] = useState(false);
  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);
  return { isClosing, closeScreen: () => setIsClosing(true) };
}
