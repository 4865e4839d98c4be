import { createScreenActions } from './screenActions';

/** The screen actions, with steps of sign-in, My Day and Settings. Each `key` is a translation key. */
export function createAccountActions(page, t) {
  const screenActions = createScreenActions(page, t);
  const pressButton = (key, values) => screenActions.pressButton(t(key, values));
  const pressExactButton = (key) => screenActions.pressButton(new RegExp(`^${t(key)}$`));
  const fillField = (key, text) => page.getByRole('textbox', { name: t(key) }).fill(text);
  const waitForText = (key, values) => page.getByText(t(key, values)).last().waitFor();

  return {
    ...screenActions,
    pressButton,
    fillField,
    waitForText,
    enterCode: (code) => fillField('auth:code.label', code),
    goBack: () => pressExactButton('components:back'),
    pressClose: () => pressExactButton('components:close'),

    /** Presses an action of the first card of My Day. */
    pressCardAction: (key) =>
      page
        .getByRole('button', { name: t(key) })
        .first()
        .click(),

    async requestCode(email) {
      await fillField('auth:email', email);
      await pressButton('auth:sendCode');
    },

    async createBusiness(name) {
      await fillField('settings:business.name', name);
      await fillField('settings:business.pointsGoal', '2500');
      await pressButton('auth:createBusiness.submit');
    },

    async openSettings() {
      await page.getByRole('tab', { name: t('tabs.more') }).click();
      await pressButton('more:settingsHint');
    },

    /** Starts on Members. */
    async inviteCoOwner(email) {
      await pressButton('settings:invite.title');
      await fillField('auth:email', email);
      await pressButton('settings:invite.submit');
      await waitForText('settings:invite.sent');
    },

    async restartWithoutNotifications({ canAskAgain }) {
      const permission = { isGranted: false, canAskAgain };
      await page.addInitScript(
        (testPushPermission) => Object.assign(window, { testPushPermission }),
        permission,
      );
      await page.reload();
    },
  };
}
