import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import NotificationEffects from '../../features/notifications/components/NotificationEffects';
import SyncNotices from '../../features/sync/components/SyncNotices';
import { useIsRightToLeft } from '../../shared/hooks/useIsRightToLeft';
import { useSideInsets } from '../../shared/hooks/useSideInsets';
import { useTheme } from '../../shared/theme/ThemeContext';
import TabNavigator from './TabNavigator';
import { useScreens } from './useScreens';

const Stack = createNativeStackNavigator();

/** Menu screens are here too, so that `navigate` reaches one from any screen and any layout. */
export default function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { screens } = useScreens();
  const isRightToLeft = useIsRightToLeft();
  const sideInsets = useSideInsets();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.alert,
    },
  };

  return (
    <NavigationContainer
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, contentStyle: sideInsets }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {screens.map(({ name, component, isModal }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component as ComponentType}
            // With an explicit 'card', iOS would push the screen behind an open modal.
            options={isModal ? { presentation: 'fullScreenModal' } : {}}
          />
        ))}
      </Stack.Navigator>
      <SyncNotices />
      <NotificationEffects />
    </NavigationContainer>
  );
}
