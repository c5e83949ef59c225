import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/tokens';
import { useLayout } from './useLayout';

/** The padding that keeps scrolled content clear of the translucent tab bar and the home bar. */
export function useBottomInset(): number {
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const insets = useSafeAreaInsets();
  const { isCompact } = useLayout();
  return (isCompact && tabBarHeight ? tabBarHeight : insets.bottom) + spacing.lg;
}
