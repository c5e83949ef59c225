import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { Role } from '../api/generated/visitRules';
import type { IconName } from '../theme/icons';

export interface MenuEntry {
  icon: IconName;
  labelKey: ParseKeys;
  /** `main` and `manage` are the sidebar's groups. `account` is its footer. */
  section: 'main' | 'manage' | 'account';
  /** The roles for which a phone shows it as a tab. Other roles find it under More. */
  tabRoles?: readonly Role[];
}

/** Each feature lists its screens, and adds their parameters to `RootParamList`. */
export interface ScreenDefinition {
  name: keyof ReactNavigation.RootParamList;
  /** Its props are `StaticScreenProps` of the declared parameters. */
  component: ComponentType<never>;
  /** Defaults to every role. */
  roles?: readonly Role[];
  /** Presents the screen modally, over the tabs and the sidebar. */
  isModal?: boolean;
  menu?: MenuEntry;
}
