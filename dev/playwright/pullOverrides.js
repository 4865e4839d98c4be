/** Merges `getOverrides(body)` into the body of each pull response. */
export function overridePulls(page, getOverrides) {
  return page.route('**/sync/pull*', async (route) => {
    const response = await route.fetch();
    const body = await response.json();
    await route.fulfill({ response, json: { ...body, ...getOverrides(body) } });
  });
}

/** The first pull returns every record with `hasMore`, and the next one stays pending. */
export async function reloadWithFirstPageOnly(page) {
  await overridePulls(page, () => ({ hasMore: true }));
  await page.route(/since=/, () => {});
  await page.reload();
}
