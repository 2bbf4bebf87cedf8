import type { CDPSession, Page } from 'playwright-core';

import type { Viewport } from '@/scripts/screenshots/viewports';

interface ReactFiber {
  return: ReactFiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. A browser has no font scale, so this applies React Native's rules to the DOM. */
function scaleText(fontScale: number): void {
  function getMaxScale(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      if (fiber.memoizedProps?.maxFontSizeMultiplier) {
        return fiber.memoizedProps.maxFontSizeMultiplier;
      }
    }
    return Infinity;
  }

  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
  const originals = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
  });
  for (const { element, fontSize, lineHeight } of originals) {
    const scale = Math.min(fontScale, getMaxScale(element));
    element.style.fontSize = `${fontSize * scale}px`;
    if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
  }
}

/** Runs in the page, so that layouts which read `useWindowDimensions` see `fontScale`. */
async function reportFontScale(fontScale: number): Promise<void> {
  const environment = await globalThis.devEnvironment;
  environment?.dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  visualViewport?.dispatchEvent(new Event('resize'));
}

export async function applyViewport(
  page: Page,
  session: CDPSession,
  viewport: Viewport,
): Promise<void> {
  const { width, height, insets, fontScale } = viewport;
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  await page.setViewportSize({ width, height });
  await waitForLayout(page);
  if (fontScale === undefined) return;
  await page.evaluate(reportFontScale, fontScale);
  await waitForLayout(page);
  await page.evaluate(scaleText, fontScale);
  await waitForLayout(page);
}

const LAYOUT_FRAME_COUNT = 20;

/** Counts frames rather than time, so that a busy machine waits longer. */
export function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async (frameCount) => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}
