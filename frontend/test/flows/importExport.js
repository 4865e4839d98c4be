import { buildPickedFile } from '../fakes/filePicker';
import { renderApp } from '../renderApp';
import { openMoreScreen, pressButton } from '../screenActions';

export const CONTACTS = 'Contacts';
export const PRODUCTS = 'Products and stock';
export const SALES = 'Past sales';

export async function pickFile(kindName, content, options) {
  const phone = await renderApp(options);
  const file = { ...buildPickedFile('list.csv', content), deleteCopy: jest.fn() };
  phone.services.filePicker.setNextFile(file);
  await openMoreScreen('Import and export');
  await pressButton(kindName);
  await pressButton('Choose a file');
  return { ...phone, file };
}

export async function previewFile(kindName, content, options) {
  const phone = await pickFile(kindName, content, options);
  await pressButton('Continue');
  return phone;
}
