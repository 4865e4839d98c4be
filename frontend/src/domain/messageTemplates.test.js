import { buildMessageTemplate } from '../../test/factories';
import { fillTemplate, findTemplate, getFirstName, isTemplateFillable } from './messageTemplates';
import { createRecords } from './records';

test('fills placeholders of either language in any letter case', () => {
  expect(fillTemplate('{Nombre}: {product}', { name: 'Ana', product: 'Tea' })).toBe('Ana: Tea');
});

test('leaves a value that looks like a placeholder unchanged', () => {
  expect(fillTemplate('{name} {product}', { name: '{product}$&', product: 'Tea' })).toBe('{product}$& Tea');
});

test.each(['Hi {nmae}', 'You owe {amount}'])('cannot fill %p for a restock', (templateText) => {
  expect(isTemplateFillable(templateText, 'restockDue')).toBe(false);
});

test.each([
  ['🌸 Ana Robles', '🌸 Ana'],
  ['Ma. Elena Ruiz', 'Ma. Elena'],
  ['Sra. Ma. Elena Ruiz', 'Sra. Ma. Elena'],
  ['Ana Robles', 'Ana'],
  ['Doña Lupita Hernández', 'Doña Lupita'],
  ['Mrs. Okafor', 'Mrs. Okafor'],
])('greets %s as %s', (fullName, expected) => {
  expect(getFirstName(fullName)).toBe(expected);
});

test('uses the later edit of two templates for one reason', () => {
  const laterTemplate = buildMessageTemplate({ editedAt: '2027-03-11T09:00:00.000Z' });
  const records = createRecords({ messageTemplate: [laterTemplate, buildMessageTemplate()] });

  expect(findTemplate(records, 'restockDue')).toBe(laterTemplate);
});
