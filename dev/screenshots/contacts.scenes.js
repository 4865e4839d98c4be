import { buildContact, buildPayment } from 'frontend/test/factories';

import { getSession, pushRecords } from '../lib/accounts';
import { expect, test } from '../playwright/sceneFixtures';
import { createScreenActions } from '../playwright/screenActions';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getInput = (page, label) => page.getByRole('textbox', { name: label });

async function openContacts(page, t) {
  await page.getByRole('tab', { name: t('tabs.contacts') }).click();
}

async function openContactDetail(page, t, name) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
  await expect(getButton(page, t('contacts:actions.logInteraction'))).toBeVisible();
}

test('list', async ({ demoPage: page, t, captureScreen }) => {
  await openContacts(page, t);
  await expect(page.getByRole('button', { name: 'Ana Robles' })).toBeVisible();
  await captureScreen(page, 'list');

  await page.getByRole('radio', { name: t('contactType.partner') }).click();
  await captureScreen(page, 'list-partners');

  await page.getByRole('radio', { name: t('all') }).click();
  await page.getByRole('searchbox').fill('Zacarías');
  await captureScreen(page, 'list-no-results');

  await page.context().setOffline(true);
  // netinfo listens for this event, which Chromium's offline emulation does not send.
  await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  await page.getByRole('searchbox').fill('maria');
  await captureScreen(page, 'list-search-offline');
});

test('loading', async ({ openApp, emptyAccount, t, captureScreen }) => {
  const page = await openApp();
  // The handler leaves the first pull pending.
  await page.route('**/sync/pull*', () => {});
  await page.goto(`/?${new URLSearchParams({ session: JSON.stringify(getSession(emptyAccount)) })}`);

  await openContacts(page, t);
  await captureScreen(page, 'loading');
});

test('new business', async ({ emptyPage: page, emptyAccount, t, captureScreen }) => {
  await openContacts(page, t);
  await expect(page.getByText(t('contacts:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'empty');

  const contact = buildContact({ name: 'Nora Vidal', type: 'prospect' });
  await pushRecords(emptyAccount, { contact: [contact] });
  await page.getByRole('radio', { name: t('contactType.partner') }).click();
  await captureScreen(page, 'empty-partners');

  await page.getByRole('radio', { name: t('all') }).click();
  await openContactDetail(page, t, contact.name);
  await captureScreen(page, 'prospect');

  await pushRecords(emptyAccount, { payment: [buildPayment({ contactId: contact.id })] });
  await expect(page.getByText(t('contacts:balance.creditHint'))).toBeVisible();
  await getButton(page, t('moreActions')).click();
  await page.getByRole('button', { name: t('contacts:snooze.oneMonth') }).click();
  await expect(page.getByText(t('contacts:snooze.end'))).toBeVisible();
  await captureScreen(page, 'prospect-snoozed-with-credit');
});

test('client', async ({ demoPage: page, t, captureScreen }) => {
  await openContacts(page, t);
  await openContactDetail(page, t, 'Ana Robles');
  await captureScreen(page, 'client');

  await createScreenActions(page, t).scrollBy(400);
  await captureScreen(page, 'client-data');

  await createScreenActions(page, t).scrollBy(500);
  await captureScreen(page, 'client-timeline');

  await createScreenActions(page, t).scrollBy(-900);
  await getButton(page, t('moreActions')).click();
  await captureScreen(page, 'client-menu');

  await getButton(page, t('delete')).click();
  await expect(getButton(page, t('cancel'))).toBeVisible();
  await captureScreen(page, 'client-delete');
});

test('partner', async ({ demoPage: page, t, captureScreen }) => {
  await openContacts(page, t);
  await openContactDetail(page, t, 'Carmen Villaseñor');
  await captureScreen(page, 'partner');

  await createScreenActions(page, t).scrollBy(450);
  await captureScreen(page, 'partner-team');

  await getButton(page, t('edit')).click();
  await captureScreen(page, 'partner-form');

  await page.getByRole('button', { name: t('contacts:details.sponsor') }).click();
  await page.getByRole('searchbox').fill('Carmen');
  await captureScreen(page, 'partner-form-sponsor-picker');

  await page.getByRole('button', { name: 'Carmen Villaseñor' }).click();
  await getButton(page, t('contacts:form.save')).click();
  await createScreenActions(page, t).scrollBy(900);
  await captureScreen(page, 'partner-form-sponsor-error');
});

test('forms', async ({ emptyPage: page, t, captureScreen }) => {
  await openContacts(page, t);
  await getButton(page, t('contacts:form.newTitle')).click();
  await captureScreen(page, 'form');

  await getInput(page, t('contacts:details.phone')).fill('555');
  await getButton(page, t('contacts:form.save')).click();
  await captureScreen(page, 'form-errors');

  await getInput(page, t('contacts:form.name')).fill('Nora Vidal');
  await getInput(page, t('contacts:details.phone')).clear();
  await getButton(page, t('contacts:form.save')).click();
  await getButton(page, t('contacts:form.view')).click();
  await getButton(page, t('contacts:actions.logInteraction')).click();
  await captureScreen(page, 'interaction');

  await page.getByRole('radio', { name: t('contacts:interaction.kinds.note') }).click();
  await getButton(page, t('contacts:interaction.save')).click();
  await captureScreen(page, 'interaction-error');

  await getInput(page, t('contacts:details.notes')).fill('Prefers vanilla');
  await getButton(page, t('contacts:interaction.save')).click();
  await page.getByRole('button', { name: 'Prefers vanilla' }).click();
  await captureScreen(page, 'interaction-edit');

  await getButton(page, t('contacts:interaction.delete')).click();
  await captureScreen(page, 'interaction-delete');
});
