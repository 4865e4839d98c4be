/**
 * Pushes one batch, pulls to the end, and only then records the push results. An acknowledged change thus leaves
 * the queue after the record that contains it is stored. Once `isCancelled` returns true, responses are ignored.
 */
export async function runSyncCycle({ api, clock, token, businessStore, isCancelled }) {
  const { businessId } = businessStore;
  const batch = businessStore.getNextBatch();
  const changes = batch.map((entry) => entry.change);
  const pushResponse = batch.length > 0 ? await api.pushChanges(token, { businessId, changes }) : null;

  let hasMore = true;
  while (hasMore) {
    const page = await api.pullChanges(token, { businessId, since: businessStore.getCursor() });
    if (isCancelled()) {
      return;
    }
    await businessStore.savePage(page, clock.getTime());
    hasMore = page.hasMore;
  }

  if (pushResponse && !isCancelled()) {
    await businessStore.recordPushResults(batch, pushResponse.results);
  }
  await businessStore.discardObsolete();
}
