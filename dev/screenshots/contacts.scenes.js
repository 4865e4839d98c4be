import { buildContact, buildPayment } from 'frontend/test/factories';

import { deleteRecord, pushRecords } from '../lib/accounts';
import { expect, test } from '../playwright/sceneFixtures';
import { createScreenActions } from '../playwright/screenActions';

const LONG_NOTES = 'Trains for the spring marathon and prefers deliveries after six. '.repeat(5);

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getInput = (page, label) => page.getByRole('textbox', { name: label });
const selectChip = (page, name) => page.getByRole('radio', { name }).click();

async function openContacts(page, t) {
  await page.getByRole('tab', { name: t('tabs.contacts') }).click();
}

async function openContactDetail(page, t, name) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name }).first().click();
  await expect(getButton(page, t('contacts:actions.logInteraction'))).toBeVisible();
}

test('list', async ({ demoPage: page, t, captureScreen }) => {
  const { scrollBy, setOffline } = createScreenActions(page, t);
  await openContacts(page, t);
  await expect(page.getByRole('button', { name: 'Ana Robles' })).toBeVisible();
  await captureScreen(page, 'list');

  await selectChip(page, t('contactType.partner'));
  await captureScreen(page, 'list-partners');

  await scrollBy(5000);
  await captureScreen(page, 'list-end');

  await selectChip(page, t('all'));
  await page.getByRole('searchbox').fill('Zacarías');
  await captureScreen(page, 'list-no-results');

  await setOffline(true);
  await page.getByRole('searchbox').fill('maria');
  await captureScreen(page, 'list-search-offline');
});

test('new business', async ({ openLoadingApp, emptyAccount, t, captureScreen }) => {
  const { page, completePull } = await openLoadingApp(emptyAccount);
  const { scrollBy } = createScreenActions(page, t);
  await openContacts(page, t);
  await captureScreen(page, 'loading');

  await completePull();
  await expect(page.getByText(t('contacts:list.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'empty');

  const contact = buildContact({ name: 'Nora Vidal', type: 'prospect', notes: LONG_NOTES });
  await pushRecords(emptyAccount, { contact: [contact] });
  await selectChip(page, t('contactType.client'));
  await captureScreen(page, 'empty-clients');

  await selectChip(page, t('contactType.partner'));
  await captureScreen(page, 'empty-partners');

  await selectChip(page, t('contactType.prospect'));
  await page.getByRole('button', { name: contact.name }).click();
  await captureScreen(page, 'prospect');

  await getButton(page, t('contacts:details.showMore')).click();
  await scrollBy(900);
  await captureScreen(page, 'prospect-expanded-notes');

  await scrollBy(-900);
  await pushRecords(emptyAccount, { payment: [buildPayment({ contactId: contact.id })] });
  await expect(page.getByText(t('contacts:balance.creditHint'))).toBeVisible();
  await getButton(page, t('moreActions')).click();
  await page.getByRole('button', { name: t('contacts:snooze.oneMonth') }).click();
  await expect(page.getByText(t('contacts:snooze.end'))).toBeVisible();
  await captureScreen(page, 'prospect-snoozed-with-credit');

  await getButton(page, t('undo')).click();
  await deleteRecord(emptyAccount, 'contact', contact.id);
  await expect(page.getByText(t('deletedRecord.title'))).toBeVisible();
  await captureScreen(page, 'deleted');

  await page.getByText(t('deletedRecord.action'), { exact: true }).click();
  await captureScreen(page, 'empty-prospects');
});

test('client', async ({ demoPage: page, t, captureScreen }) => {
  const { scrollBy, setOffline } = createScreenActions(page, t);
  await openContacts(page, t);
  await openContactDetail(page, t, 'Ana Robles');
  await captureScreen(page, 'client');

  await scrollBy(400);
  await captureScreen(page, 'client-data');

  await scrollBy(500);
  await captureScreen(page, 'client-timeline');

  await scrollBy(-900);
  await getButton(page, t('moreActions')).click();
  await captureScreen(page, 'client-menu');

  await getButton(page, t('delete')).click();
  await expect(getButton(page, t('cancel'))).toBeVisible();
  await captureScreen(page, 'client-delete');

  await getButton(page, t('cancel')).click();
  await setOffline(true);
  await captureScreen(page, 'client-offline');
});

test('partner', async ({ demoPage: page, t, captureScreen }) => {
  const { scrollBy } = createScreenActions(page, t);
  await openContacts(page, t);
  await openContactDetail(page, t, 'Carmen Villaseñor');
  await captureScreen(page, 'partner');

  await scrollBy(450);
  await captureScreen(page, 'partner-team');

  await getButton(page, t('edit')).click();
  await captureScreen(page, 'partner-form');

  await page.getByRole('button', { name: t('contacts:details.sponsor') }).click();
  await page.getByRole('searchbox').fill('Carmen');
  await captureScreen(page, 'partner-form-sponsor-picker');

  await page.getByRole('button', { name: 'Carmen Villaseñor' }).click();
  await getButton(page, t('contacts:form.save')).click();
  await scrollBy(900);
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
  await captureScreen(page, 'client-without-history');

  await getButton(page, t('contacts:actions.logInteraction')).click();
  await captureScreen(page, 'interaction');

  await selectChip(page, t('contacts:interaction.kinds.note'));
  await getButton(page, t('contacts:interaction.save')).click();
  await captureScreen(page, 'interaction-error');

  await getInput(page, t('contacts:details.notes')).fill('Prefers vanilla');
  await getButton(page, t('contacts:interaction.save')).click();
  await page.getByRole('button', { name: 'Prefers vanilla' }).click();
  await expect(page.getByText(t('contacts:interaction.saved'))).toBeHidden();
  await captureScreen(page, 'interaction-edit');

  await getButton(page, t('contacts:interaction.delete')).click();
  await captureScreen(page, 'interaction-delete');
});
