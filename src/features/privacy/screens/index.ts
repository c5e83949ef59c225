import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';

export const privacyScreens: ScreenDefinition[] = [];
