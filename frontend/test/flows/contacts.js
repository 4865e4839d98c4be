/** Steps through the contact screens. Each starts on any tab. */
import { enterText, openTab, pressButton, selectChip } from '../screenActions';

export async function openContactDetail(name) {
  await openTab('Contacts');
  await pressButton(name);
}

export async function openNewContactForm() {
  await openTab('Contacts');
  await pressButton('New contact');
}

/** Ends on the Contacts tab. `type` is the label of a type chip. */
export async function addContact({ name, type = 'Client', phone = '' }) {
  await openNewContactForm();
  await enterText('Name', name);
  await selectChip(type);
  await enterText('Phone (optional)', phone);
  await pressButton('Save contact');
}

/** Ends on the Contacts tab. */
export async function deleteContact(name) {
  await openContactDetail(name);
  await pressButton('More actions');
  await pressButton('Delete');
  await pressButton('Delete');
}
