import { buildInteractionSchema } from './interactionSchema';

function parseValues(values) {
  const schema = buildInteractionSchema({ today: '2027-03-10', initialAt: '2027-03-10T09:15:42.000Z' });
  return schema.safeParse({
    contactId: 'ana',
    kind: 'call',
    text: '',
    date: '2027-03-10',
    time: '09:15',
    ...values,
  });
}

test('reads a changed time in the device time zone', () => {
  setTimeZone('Europe/Madrid');

  expect(parseValues({ time: '00:30' }).data.at).toBe('2027-03-09T23:30:00.000Z');
});

test('refuses a future date', () => {
  expect(parseValues({ date: '2027-03-11' }).error.issues).toMatchObject([
    { path: ['date'], message: 'futureDate' },
  ]);
});
