import { expect, type Locator, type Page } from '@playwright/test';

import { TEST_PASSWORD } from '../../dev/seed/api';

/** Drives the preview as a user would. Its locators skip the screens below the current one. */
export class Phone {
  /** Counts the taps made through this class. Typing and drawing are not taps. */
  tapCount = 0;

  constructor(readonly page: Page) {}

  async open(): Promise<void> {
    await this.page.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), process.env.E2E_API_URL);
    await this.page.goto(process.env.E2E_PREVIEW_URL!);
  }

  async submitSignIn(organisationCode: string, username: string, password = TEST_PASSWORD): Promise<void> {
    await this.fill('Organisation code', organisationCode);
    await this.fill('Username', username);
    await this.fill('Password', password);
    await this.tap('Sign in');
  }

  async waitForFirstSync(): Promise<void> {
    await expect(this.getText('Synced')).toBeVisible();
  }

  /** Resolves once the cache has been idle for a moment. */
  async waitForQueries(): Promise<void> {
    await this.page.waitForFunction(() => {
      const { isRunning, lastEndMs } = window.previewSqlActivity;
      return !isRunning && performance.now() - lastEndMs > 200;
    });
  }

  /** A string is the whole accessible name. A list row's name is all of its text, so match it with a RegExp. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  /** Taps the first button with this name, or a locator. */
  async tap(target: string | RegExp | Locator): Promise<void> {
    const isName = typeof target === 'string' || target instanceof RegExp;
    await (isName ? this.getButton(target).first() : target).click();
    this.tapCount++;
  }

  /** Taps a bottom tab or a segment. */
  tapTab(name: string | RegExp): Promise<void> {
    return this.tap(this.page.getByRole('tab', { name, exact: true }));
  }

  fill(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  /** Sets a DateField to `2027-01-14` or a TimeField to `09:30`. */
  async pickDateTime(label: string, value: string): Promise<void> {
    await this.tap(new RegExp(`^${label}:`));
    await this.page.locator('input[type=date], input[type=time]').fill(value);
    await this.tap('Done');
  }

  /** Chooses an option of a SelectField. */
  async pickOption(label: string, option: string | RegExp): Promise<void> {
    await this.tap(new RegExp(`^${label}:`));
    await this.tap(
      this.page.getByRole('dialog', { name: label }).getByRole('button', { name: option }).first(),
    );
  }

  /** Stays in effect across `restart`. */
  setOffline(isOffline: boolean): Promise<void> {
    return this.page.evaluate((offline) => {
      if (offline) localStorage.setItem('preview.offline', 'true');
      else localStorage.removeItem('preview.offline');
      window.dispatchEvent(new Event(offline ? 'offline' : 'online'));
    }, isOffline);
  }

  /** Kills the app and starts it again. */
  async restart(): Promise<void> {
    await this.page.reload();
  }
}
