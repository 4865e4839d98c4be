import { createScreenActions } from './screenActions';

/** Steps of the product and consumption screens. `pressButton` takes a translation key. */
export function createInventoryActions(page, t) {
  const { openMoreTile, pressButton: pressRow, scrollBy, setOffline } = createScreenActions(page, t);
  const pressButton = (key) =>
    page
      .getByRole('button', { name: t(key), exact: true })
      .last()
      .click();
  const searchProducts = (query) => page.getByRole('searchbox').fill(query);

  return {
    openMoreTile,
    scrollBy,
    setOffline,
    pressRow,
    pressButton,
    searchProducts,
    goBack: () => pressButton('components:back'),
    pressClose: () => pressButton('components:close'),
    fillField: (key, text) => page.getByRole('textbox', { name: t(key), exact: true }).fill(text),
    selectFilter: (filter) => page.getByRole('radio', { name: t(`inventory:filters.${filter}`) }).click(),
    waitUntilHidden: (key) => page.getByText(t(key), { exact: true }).waitFor({ state: 'hidden' }),

    /** Starts on Products & Inventory. */
    async openProduct(name) {
      await searchProducts(name);
      await pressRow(name);
    },
  };
}
