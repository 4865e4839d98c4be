import { screen } from '@testing-library/react-native';

import {
  getOpenedDraft,
  getOpenedUrl,
  openFirstDraft,
  renderRestockCard,
} from '../../../test/flows/messages';
import { enterText, openMoreScreen, openTab, pressButton, selectChip } from '../../../test/screenActions';

async function openMessageSettings() {
  await openMoreScreen('Settings');
  await pressButton('Messages');
}

async function editRestockTemplate(text) {
  await openMessageSettings();
  await pressButton('Restock due');
  await enterText('Your message', text);
}

async function returnToMyDay() {
  await pressButton('Back');
  await pressButton('Back');
  await openTab('My Day');
}

test('changes the messenger that was chosen on first use', async () => {
  const phone = await renderRestockCard();
  await openFirstDraft('WhatsApp');
  await openMessageSettings();
  await selectChip('Text message');
  await returnToMyDay();

  await pressButton('Message');

  expect(getOpenedUrl(phone)).toMatch(/^sms:/);
});

test('previews an inserted placeholder', async () => {
  await renderRestockCard();
  await editRestockTemplate('More ');

  await pressButton('{product}');

  expect(screen.getByText('More Vanilla Shake')).toBeOnTheScreen();
});

test('shows no preview of an empty template', async () => {
  await renderRestockCard();

  await editRestockTemplate('');

  expect(screen.queryByText('Preview')).not.toBeOnTheScreen();
});

test('drafts from a template that was saved offline', async () => {
  const phone = await renderRestockCard();
  await phone.setConnected(false);
  await editRestockTemplate('{name}, more {product}?');
  await pressButton('Save message');
  await returnToMyDay();

  await openFirstDraft();

  expect(getOpenedDraft(phone)).toBe('Ana, more Vanilla Shake?');
});

test('syncs a saved template', async () => {
  const phone = await renderRestockCard();
  await editRestockTemplate('More?');

  await pressButton('Save message');

  expect(phone.listServerRecords('messageTemplate')).toMatchObject([{ reason: 'restockDue', text: 'More?' }]);
});

test('deletes the saved template when the original text is restored', async () => {
  const phone = await renderRestockCard();
  await editRestockTemplate('More?');
  await pressButton('Save message');
  await pressButton('Restock due');
  await pressButton('Use the original text');

  await pressButton('Save message');

  expect(phone.listServerRecords('messageTemplate')).toEqual([]);
});

test('refuses a placeholder that a draft cannot fill', async () => {
  await renderRestockCard();
  await editRestockTemplate('Hi {nmae}');

  await pressButton('Save message');

  expect(screen.getByText('Inside braces, use only the words offered below.')).toBeOnTheScreen();
});
