import { useEffect } from 'react';
import { View } from 'react-native';
import type { LayoutDirectionProps } from '../../src/shared/platform/LayoutDirection';

export default function PreviewLayoutDirection({ isRightToLeft, children }: LayoutDirectionProps) {
  const dir = isRightToLeft ? 'rtl' : 'ltr';
  // Dialogs render outside the root view, and inherit the document's direction.
  useEffect(() => {
    Object.assign(document.documentElement, { dir, lang: isRightToLeft ? 'ar' : 'en' });
  }, [dir, isRightToLeft]);
  // react-native-web resolves start and end from this prop, which React Native's types lack.
  return (
    <View {...{ dir }} style={{ flex: 1 }}>
      {children}
    </View>
  );
}
