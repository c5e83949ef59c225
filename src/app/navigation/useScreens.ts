import { useLayout } from '../../shared/hooks/useLayout';
import type { MenuEntry, ScreenDefinition } from '../../shared/navigation/screenDefinition';
import { useWorkspace } from '../../store/workspace';
import { SCREENS } from './screens';

export type MenuScreen = ScreenDefinition & { menu: MenuEntry };

/**
 * The member's screens. On a tablet every menu screen is a tab of the sidebar. On a phone a few
 * are tabs, and the others are listed under More and pushed onto the stack.
 */
export function useScreens() {
  const { role } = useWorkspace().actor;
  const { isCompact } = useLayout();
  const screens = SCREENS.filter(({ roles }) => roles?.includes(role) ?? true);
  const menuScreens = screens.filter((screen): screen is MenuScreen => screen.menu !== undefined);
  const isTab = ({ menu }: MenuScreen) => !isCompact || (menu.tabRoles?.includes(role) ?? false);
  return {
    screens,
    tabScreens: menuScreens.filter(isTab),
    overflowScreens: menuScreens.filter((screen) => !isTab(screen)),
  };
}
