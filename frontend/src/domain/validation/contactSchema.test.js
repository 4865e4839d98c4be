import { buildContact, buildRecords } from '../../../test/factories';
import { buildContactFormSchema } from './contactSchema';

const formerPartner = buildContact({ type: 'client' });
const records = buildRecords({ contact: [formerPartner] });

function parseValues(values, original) {
  const schema = buildContactFormSchema(records, { localeTag: 'en-US', original });
  return schema.safeParse({ name: 'Nora Vidal', type: 'client', followUpDays: '30', ...values });
}

const listMessages = (result) => result.error.issues.map((issue) => issue.message);

test('keeps a stored phone in its stored format while its text is unchanged', () => {
  const original = buildContact({ phone: '(202) 555-0111' });

  expect(parseValues({ phone: '(202) 555-0111' }, original).data.phone).toBe('(202) 555-0111');
});

test('validates an invalid stored phone once its text changes', () => {
  const original = buildContact({ phone: 'ext. 204' });

  expect(listMessages(parseValues({ phone: 'ext. 205' }, original))).toEqual(['invalidPhone']);
});

test('clears a phone whose text is blank', () => {
  const original = buildContact({ phone: '+12025550111' });

  expect(parseValues({ phone: ' ' }, original).data.phone).toBeNull();
});

test('refuses a new sponsor who is not a partner', () => {
  expect(listMessages(parseValues({ sponsorId: formerPartner.id }))).toEqual([
    'contacts:sponsorError.notPartner',
  ]);
});

test('accepts an unchanged sponsor who is no longer a partner', () => {
  const original = buildContact({ sponsorId: formerPartner.id });

  expect(parseValues({ sponsorId: formerPartner.id }, original).success).toBe(true);
});

test('refuses negative points for a partner', () => {
  expect(listMessages(parseValues({ type: 'partner', monthlyPoints: '-1' }))).toEqual(['tooSmall:0']);
});

test.each(['rank', 'monthlyPoints'])('omits the hidden field %s for a client', (field) => {
  expect(parseValues({ type: 'client', [field]: 'x'.repeat(81) }).data).not.toHaveProperty(field);
});
