import { reloadAppAsync } from 'expo';
import { useEffect, type ReactNode } from 'react';
import { I18nManager } from 'react-native';

export interface LayoutDirectionProps {
  isRightToLeft: boolean;
  children: ReactNode;
}

/**
 * React Native reads the direction once, at start, so a change reloads the app. app.json must not
 * set expo-localization's `supportsRTL`: it resets forceRTL on every start, which would loop.
 */
export default function LayoutDirection({ isRightToLeft, children }: LayoutDirectionProps) {
  useEffect(() => {
    if (I18nManager.isRTL === isRightToLeft) return;
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);
    void reloadAppAsync('The layout direction changed');
  }, [isRightToLeft]);
  return children;
}
