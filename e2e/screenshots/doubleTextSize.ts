import type { Page } from '@playwright/test';
import {
  MAX_SIDEBAR_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  typography,
} from '../../src/shared/theme/tokens';

/** A browser has no system text size, so this scales each text element as it is rendered. */
export async function doubleTextSize(page: Page): Promise<void> {
  await page.evaluate(
    ({ titleFontSize, titleScale, sidebarScale }) => {
      const scaledElements = new WeakSet<Element>();
      function scaleElements() {
        // Icons, avatars, count badges and tab labels keep their size on a device.
        const selector =
          ':is([dir=auto], [dir=auto] span, input, textarea):not([aria-hidden=true], [data-testid=avatar] *, [data-testid=countBadge] *, [role=tab] *)';
        for (const element of Array.from(document.querySelectorAll<HTMLElement>(selector))) {
          if (scaledElements.has(element)) continue;
          scaledElements.add(element);
          const { fontSize, lineHeight } = getComputedStyle(element);
          const contentScale = parseFloat(fontSize) >= titleFontSize ? titleScale : 2;
          const scale = element.closest('[role=navigation]') ? sidebarScale : contentScale;
          element.style.fontSize = `calc(${scale} * ${fontSize})`;
          element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
        }
      }
      new MutationObserver(scaleElements).observe(document.body, {
        childList: true,
        subtree: true,
      });
      scaleElements();
    },
    {
      titleFontSize: typography.title.fontSize,
      titleScale: MAX_TITLE_FONT_SCALE,
      sidebarScale: MAX_SIDEBAR_FONT_SCALE,
    },
  );
}
