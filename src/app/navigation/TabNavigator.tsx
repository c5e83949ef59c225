import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { BlurView } from 'expo-blur';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { formatBadgeCount } from '../../shared/components/CountBadge';
import Icon from '../../shared/components/Icon';
import { useLayout } from '../../shared/hooks/useLayout';
import type { IconName } from '../../shared/theme/icons';
import { useTheme } from '../../shared/theme/ThemeContext';
import { sizes, spacing, typography } from '../../shared/theme/tokens';
import { useGetSyncStateQuery } from '../../store/localQueries';
import MenuScreen from './MenuScreen';
import Sidebar from './Sidebar';
import { useScreens } from './useScreens';

const Tab = createBottomTabNavigator();

function getTabOptions(title: string, icon: IconName, badgeCount = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={icon}
        size={24}
        color={focused ? 'primary' : 'textSecondary'}
        isFilled={focused}
      />
    ),
    tabBarBadge: badgeCount > 0 ? formatBadgeCount(badgeCount) : undefined,
  };
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { isCompact } = useLayout();
  const insets = useSafeAreaInsets();
  const { tabScreens, overflowScreens } = useScreens();
  const unreadCount = useGetSyncStateQuery().data?.unreadCount ?? 0;

  return (
    <Tab.Navigator
      tabBar={(props) =>
        isCompact ? (
          <BottomTabBar {...props} />
        ) : (
          <Sidebar {...props} screens={tabScreens} unreadCount={unreadCount} />
        )
      }
      screenOptions={{
        headerShown: false,
        tabBarPosition: isCompact ? 'bottom' : 'left',
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.textSecondary,
        // Five tabs at 375 wide need the width of the item's padding too.
        tabBarLabelStyle: {
          ...typography.tabLabel,
          maxWidth: sizes.railWidth,
          marginHorizontal: -spacing.xs,
        },
        tabBarBadgeStyle: { ...typography.pill, color: colors.onAlert },
        tabBarStyle: { position: 'absolute', height: sizes.mainAction + insets.bottom },
        tabBarBackground: () => (
          <BlurView tint={isDark ? 'dark' : 'light'} intensity={80} style={StyleSheet.absoluteFill}>
            <View style={{ flex: 1, backgroundColor: colors.tabBar }} />
          </BlurView>
        ),
      }}
    >
      {tabScreens.map(({ name, component, menu }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component as ComponentType}
          options={getTabOptions(
            t(menu.labelKey),
            menu.icon,
            name === 'Notifications' ? unreadCount : 0,
          )}
        />
      ))}
      {overflowScreens.length > 0 && (
        <Tab.Screen
          name="More"
          component={MenuScreen}
          options={getTabOptions(t('shell.more'), 'more')}
        />
      )}
    </Tab.Navigator>
  );
}
