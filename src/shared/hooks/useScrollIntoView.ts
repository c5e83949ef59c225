import { createContext, useContext } from 'react';
import type { View } from 'react-native';

export const ScrollIntoViewContext = createContext<(view: View) => void>(() => {});

/** Returns the function that scrolls a view to the top of the enclosing `FormScrollView`. */
export function useScrollIntoView() {
  return useContext(ScrollIntoViewContext);
}
