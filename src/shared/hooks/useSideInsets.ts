import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsRightToLeft } from './useIsRightToLeft';

/** The padding that keeps content clear of a cutout or a navigation bar in landscape. */
export function useSideInsets() {
  const { left, right } = useSafeAreaInsets();
  return useIsRightToLeft()
    ? { paddingStart: right, paddingEnd: left }
    : { paddingStart: left, paddingEnd: right };
}
