import { buildAppointment, buildRecords } from '../../test/factories';
import { buildMarkContactedEdits } from './markContacted';

const OPTIONS = {
  interactionId: 'new',
  contactId: 'ana',
  kind: 'message',
  now: Date.parse('2027-03-10T09:00Z'),
};
const records = buildRecords({
  appointment: [
    buildAppointment({ id: 'today', contactId: 'ana' }),
    buildAppointment({ id: 'cancelled', contactId: 'ana', status: 'cancelled' }),
    buildAppointment({ id: 'tomorrow', contactId: 'ana', startsAt: '2027-03-11T00:00:00.000Z' }),
    buildAppointment({ id: 'otherContact', contactId: 'greg' }),
  ],
});

test('logs an interaction and completes the contact’s scheduled appointments of today', () => {
  expect(buildMarkContactedEdits(records, OPTIONS).edits).toEqual([
    {
      entity: 'interaction',
      op: 'create',
      payload: { id: 'new', contactId: 'ana', kind: 'message', at: '2027-03-10T09:00:00.000Z' },
    },
    { entity: 'appointment', op: 'update', payload: { id: 'today', status: 'done' } },
  ]);
});

test('undo deletes the interaction and reopens those appointments', () => {
  expect(buildMarkContactedEdits(records, OPTIONS).undoEdits).toEqual([
    { entity: 'interaction', op: 'delete', payload: { id: 'new' } },
    { entity: 'appointment', op: 'update', payload: { id: 'today', status: 'scheduled' } },
  ]);
});
