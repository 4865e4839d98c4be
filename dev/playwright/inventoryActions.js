/** Steps of the product and consumption screens. Screens under the current one stay in the DOM, before it. */
export function createInventoryActions(page, t) {
  const pressRow = (name) => page.getByRole('button', { name }).last().click();
  const pressButton = (key) =>
    page
      .getByRole('button', { name: t(key), exact: true })
      .last()
      .click();
  const searchProducts = (query) => page.getByRole('searchbox').fill(query);

  return {
    pressRow,
    pressButton,
    searchProducts,
    goBack: () => pressButton('components:back'),
    pressClose: () => pressButton('components:close'),
    fillField: (key, text) => page.getByRole('textbox', { name: t(key), exact: true }).fill(text),
    selectFilter: (filter) => page.getByRole('radio', { name: t(`inventory:filters.${filter}`) }).click(),

    async openMoreTile(tileName) {
      await page.getByRole('tab', { name: t('tabs.more') }).click();
      await pressRow(new RegExp(`^${t(`more:tiles.${tileName}`)}`));
    },

    /** Starts on Products & Inventory. */
    async openProduct(name) {
      await searchProducts(name);
      await pressRow(name);
    },

    async scrollBy(distance) {
      await page.mouse.move(8, 400);
      await page.mouse.wheel(0, distance);
    },
  };
}
