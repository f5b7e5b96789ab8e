import type { Page } from "@playwright/test";

const VARIANTS = [
  { name: "small", colorScheme: "light", viewport: { width: 320, height: 568 } },
  { name: "dark", colorScheme: "dark", viewport: { width: 390, height: 844 } },
  { name: "light", colorScheme: "light", viewport: { width: 390, height: 844 } },
] as const;

/** Runs in the page. Resolves once layout has settled, visible images are decoded and transitions have ended. */
async function waitForStableFrame(): Promise<void> {
  const waitForFrames = async () => {
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
  };
  await waitForFrames();
  const visibleImages = [...document.images].filter((image) => {
    const { top, bottom, left, right } = image.getBoundingClientRect();
    return bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
  });
  await Promise.allSettled(visibleImages.map((image) => image.decode()));
  await waitForFrames();
}

/** Saves the current screen as `screenshots/<name>.<variant>.png`. `name` is `<feature>/<screen-and-state>`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const variant of VARIANTS) {
    await page.setViewportSize(variant.viewport);
    // react-native-web can miss a change of color scheme that arrives while it renders the new size.
    await page.evaluate(waitForStableFrame);
    await page.emulateMedia({ colorScheme: variant.colorScheme });
    await page.evaluate(waitForStableFrame);
    await page.screenshot({ path: `screenshots/${name}.${variant.name}.png`, animations: "disabled" });
  }
}

export async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}
