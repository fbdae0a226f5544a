import { TEST_LOGINS } from '../../../dev/testLogins';
import type { Scene } from '../scene';

export const scenes: Scene[] = [
  {
    name: 'signIn',
    run: async ({ page, stack, t, capture, openTab, pressButton, waitForText }) => {
      async function submitLogin(email: string, password: string): Promise<void> {
        await page.getByLabel(t('auth.signIn.email'), { exact: true }).fill(email);
        await page.getByLabel(t('auth.signIn.password'), { exact: true }).fill(password);
        await page.keyboard.press('Enter');
      }

      await openTab('settings');
      await capture('guest');
      await pressButton(t('common.actions.signIn'));
      await capture('form');
      await submitLogin('rafa@', '');
      await waitForText(t('auth.signIn.missingPassword'));
      await capture('invalid-fields');
      await submitLogin(TEST_LOGINS.password.email, 'wrong-password');
      await waitForText(t('errors.invalid_credentials'));
      await capture('wrong-password');

      const { email, password } = TEST_LOGINS.captcha;
      await submitLogin(email, password);
      await waitForText(t('auth.webSignIn.heading'));
      await capture('consent');
      await pressButton(t('auth.webSignIn.agree'));
      const gamePage = page.frameLocator('iframe');
      await gamePage.getByLabel('E-mail').fill(email);
      await gamePage.getByLabel('Senha').fill(password);
      await gamePage.getByRole('checkbox').check();
      await capture('game-page');
      await gamePage.getByRole('button').click();

      await openTab('settings');
      await capture('account');
      await pressButton(t('auth.deleteAccount.action'));
      await capture('delete-account');
      await pressButton(t('common.actions.cancel'));

      stack.simulator.revokeTokens();
      await openTab('myTeam');
      await waitForText(t('auth.signIn.sessionExpired'));
      await capture('session-expired');
      await pressButton(t('auth.signIn.continueAsGuest'));
      await openTab('settings');
      await pressButton(t('auth.signOut.action'));
      await capture('sign-out');
    },
  },
];
