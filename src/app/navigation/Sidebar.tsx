import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import AppText from '../../shared/components/AppText';
import Avatar from '../../shared/components/Avatar';
import CountBadge from '../../shared/components/CountBadge';
import Icon from '../../shared/components/Icon';
import { useLayout } from '../../shared/hooks/useLayout';
import { createStyles } from '../../shared/theme/ThemeContext';
import { sizes, spacing } from '../../shared/theme/tokens';
import { useWorkspace } from '../../store/workspace';
import SidebarItem from './SidebarItem';
import type { MenuScreen } from './useScreens';

interface SidebarProps extends BottomTabBarProps {
  screens: MenuScreen[];
  unreadCount: number;
}

/** The tablet's navigation: labelled when there is room, and an icon rail otherwise. */
export default function Sidebar({ state, navigation, insets, screens, unreadCount }: SidebarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isExpanded } = useLayout();
  const { organization, actor, profile } = useWorkspace();
  const selectedName = state.routes[state.index]?.name;
  const displayName = profile.displayName ?? profile.email;
  const manageScreens = screens.filter(({ menu }) => menu.section === 'manage');

  function renderItem({ name, menu }: MenuScreen) {
    const isSelected = name === selectedName;
    const count = name === 'Notifications' ? unreadCount : 0;
    return (
      <SidebarItem
        key={name}
        label={t(menu.labelKey)}
        accessibilityLabel={
          count > 0 ? t('shell.unread', { label: t(menu.labelKey), count }) : undefined
        }
        leading={
          <Icon
            name={menu.icon}
            size={22}
            color={isSelected ? 'onHeader' : 'onHeaderSecondary'}
            isFilled={isSelected}
          />
        }
        badge={count > 0 && <CountBadge count={count} />}
        isSelected={isSelected}
        onPress={() => navigation.dispatch(CommonActions.navigate(name))}
      />
    );
  }

  const width = isExpanded ? sizes.sidebarWidth : sizes.railWidth;
  return (
    <View
      role="navigation"
      style={[
        styles.sidebar,
        {
          width,
          paddingTop: Math.max(insets.top + spacing.md, spacing.xxl),
          paddingBottom: Math.max(insets.bottom, spacing.md),
        },
      ]}
    >
      <SidebarItem
        label={organization.name}
        caption={t(`common.roles.${actor.role}`)}
        accessibilityLabel={t('shell.switchOrganization', { name: organization.name })}
        leading={<Avatar name={organization.name} size={36} fill="primary" color="onPrimary" />}
        trailing={<Icon name="switch" size={16} color="onHeader" />}
        isRaised
        onPress={() => navigation.navigate('OrganizationPicker')}
      />
      <ScrollView style={styles.items}>
        {screens.filter(({ menu }) => menu.section === 'main').map(renderItem)}
        {manageScreens.length > 0 && (
          <View style={styles.sectionTitle}>
            {isExpanded && manageScreens.length > 1 && (
              <AppText variant="pill" color="onHeaderSecondary">
                {t('shell.sections.manage')}
              </AppText>
            )}
          </View>
        )}
        {manageScreens.map(renderItem)}
      </ScrollView>
      <SidebarItem
        label={displayName}
        caption={t('profile.title')}
        accessibilityLabel={t('profile.title')}
        leading={
          <Avatar name={displayName} size={40} isRound fill="headerTileSelected" color="onHeader" />
        }
        isSelected={selectedName === 'Profile'}
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: {
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderEndWidth: 1,
    borderColor: colors.headerTile,
    backgroundColor: colors.headerEnd,
  },
  // The border marks where a menu that is taller than the window scrolls.
  items: { borderBottomWidth: 1, borderColor: colors.headerTileSelected },
  sectionTitle: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
}));
