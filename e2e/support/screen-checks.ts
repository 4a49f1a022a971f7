import { expect, type Page } from '@playwright/test';

const CONTROL_ROLES = 'button|link|tab|checkbox|radio|switch|textbox|searchbox|combobox|slider';

/** Playwright's ARIA snapshot lists a named control as `- button "Save"`. */
const UNNAMED_CONTROL_PATTERN = new RegExp(`^ *- (?:${CONTROL_ROLES})(?:$|:| \\[).*`, 'gm');

/** Matches `time.editor.title`, and no file name or mail address. */
const TRANSLATION_KEY_PATTERN =
  /(?<![\w@./-])[a-z][a-zA-Z]+(?:\.[a-z]\w+)+(?![\w@.-])(?<!\.(?:pdf|jpe?g|png|heic|csv|xlsx|zip|txt|de|org|com))/g;

const PLACEHOLDER_PATTERN = /\{\{.*?\}\}/g;

/** Fails the test, without stopping it, for a control without a name and for text that i18next did not resolve. */
export async function checkScreen(page: Page, screenName: string): Promise<void> {
  const snapshot = await page.locator('body').ariaSnapshot();
  expect.soft(snapshot.match(UNNAMED_CONTROL_PATTERN), `unnamed controls on ${screenName}`).toBeNull();
  expect.soft(snapshot.match(TRANSLATION_KEY_PATTERN), `untranslated keys on ${screenName}`).toBeNull();
  expect.soft(snapshot.match(PLACEHOLDER_PATTERN), `raw placeholders on ${screenName}`).toBeNull();
}
