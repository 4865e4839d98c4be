/** Steps of sign-in and Settings, shared by browser tests and screenshots. */
export function createAccountActions(page, t) {
  const pressButton = (key, values) =>
    page
      .getByRole('button', { name: t(key, values) })
      .last()
      .click();
  const fillField = (key, text) => page.getByRole('textbox', { name: t(key) }).fill(text);

  return {
    pressButton,
    fillField,
    enterCode: (code) => fillField('auth:code.label', code),
    goBack: () =>
      page
        .getByRole('button', { name: t('components:back'), exact: true })
        .last()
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
      await page.getByText(t('settings:invite.sent')).waitFor();
    },
  };
}
