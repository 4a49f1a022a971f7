import path from 'node:path';

import { rootDirectory } from '../../dev/scripts/backend';
import { EMPTY_ORGANISATION, MAIN_ORGANISATION, staff, type StaffKey } from '../../dev/seed/people';
import type { Login } from './fixtures';
import { applyFontScale } from './font-scale';
import type { Phone } from './phone';
import { checkScreen } from './screen-checks';

const SETTLE_DELAY_MS = 250;
const DEFAULT_VIEWPORT = { width: 390, height: 844 };

interface Variant {
  name: string;
  language: 'en' | 'de';
  theme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale?: number;
}

const variants: Variant[] = [
  { name: 'en-light', language: 'en', theme: 'light', viewport: DEFAULT_VIEWPORT },
  { name: 'de-dark', language: 'de', theme: 'dark', viewport: { width: 360, height: 640 } },
  { name: 'de-light', language: 'de', theme: 'light', viewport: DEFAULT_VIEWPORT },
  { name: 'en-dark', language: 'en', theme: 'dark', viewport: { width: 430, height: 932 } },
  { name: 'de-large', language: 'de', theme: 'light', viewport: DEFAULT_VIEWPORT, fontScale: 2 },
];

/** SCREENSHOT_VARIANTS limits a run, as in `en-light,de-dark`. */
const selectedVariants = variants.filter(
  ({ name }) => process.env.SCREENSHOT_VARIANTS?.includes(name) ?? true,
);

export function getSeedLogin(key: StaffKey): Login {
  return { organisationCode: MAIN_ORGANISATION.code, username: staff[key].username };
}

export function getEmptyLogin(key: StaffKey): Login {
  return { organisationCode: EMPTY_ORGANISATION.code, username: staff[key].username };
}

/** Checks the current screen, saves it as screenshots/<variant>/<name>.png, and leaves the app in English. */
export async function captureScreen(phone: Phone, name: string): Promise<void> {
  const { page } = phone;
  for (const { name: variantName, language, theme, viewport, fontScale } of selectedVariants) {
    await page.setViewportSize(viewport);
    await page.evaluate((preferences) => window.setPreviewPreferences(preferences), { language, theme });
    await page.evaluate((scale) => window.setPreviewFontScale(scale), fontScale ?? 1);
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await phone.waitForQueries();
    await checkScreen(page, `${variantName}/${name}`);
    const resetFontScale = fontScale ? await applyFontScale(page, fontScale) : undefined;
    await page.screenshot({ path: path.join(rootDirectory, 'screenshots', variantName, `${name}.png`) });
    await resetFontScale?.();
  }
  await page.setViewportSize(DEFAULT_VIEWPORT);
  await page.evaluate(() => window.setPreviewFontScale(1));
  await page.evaluate(() => window.setPreviewPreferences({ language: 'en', theme: 'light' }));
  // react-native-web reports row sizes in a timeout. FlashList throws if its data has shrunk by then.
  await page.waitForTimeout(SETTLE_DELAY_MS);
}
