/** Steps that apply to any screen. Screens under the current one stay in the DOM, before it. */
export function createScreenActions(page, t) {
  const pressButton = (name) => page.getByRole('button', { name }).last().click();

  return {
    pressButton,

    async openMoreTile(tileName) {
      await page.getByRole('tab', { name: t('tabs.more') }).click();
      await pressButton(new RegExp(`^${t(`more:tiles.${tileName}`)}`));
    },

    async scrollBy(distance) {
      await page.mouse.move(8, 400);
      await page.mouse.wheel(0, distance);
    },

    async setOffline(isOffline) {
      await page.context().setOffline(isOffline);
      // netinfo listens for this event, which Chromium's offline emulation does not send.
      await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    },
  };
}
