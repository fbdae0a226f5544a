import type { Page } from 'playwright-core';
import { TEST_LOGINS, type TestLogin } from '../../../dev/testLogins';
import type { Translate } from './translate';

type TabName = 'partials' | 'leagues' | 'myTeam' | 'news' | 'settings';

export function createSteps(page: Page, t: Translate) {
  /** Presses the first button whose accessible name contains or matches `name`. */
  function pressButton(name: string | RegExp): Promise<void> {
    return page.getByRole('button', { name }).first().click();
  }

  function waitForText(text: string | RegExp): Promise<void> {
    return page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  function openTab(tabName: TabName): Promise<void> {
    return page.getByRole('tab', { name: t(`common.tabs.${tabName}`) }).click();
  }

  /** Starts on any tab, and ends on Partials. */
  async function signIn({ email, password }: TestLogin = TEST_LOGINS.password): Promise<void> {
    await openTab('settings');
    await pressButton(t('common.actions.signIn'));
    await page.getByLabel(t('auth.signIn.email'), { exact: true }).fill(email);
    const passwordField = page.getByLabel(t('auth.signIn.password'), { exact: true });
    await passwordField.fill(password);
    await passwordField.press('Enter');
    await passwordField.waitFor({ state: 'detached' });
  }

  return { pressButton, waitForText, openTab, signIn };
}
