import {
  buildActionMessage,
  buildAppointmentAction,
  buildReminderAction,
  buildSaleAction,
} from '../../test/chatFactories';
import {
  buildContact,
  buildProduct,
  buildRecords,
  buildReminder,
  buildStockLot,
  generateTestId,
} from '../../test/factories';
import { getActionState, parseAction } from './chatActions';
import { buildUpdate } from './edits';

const OPTIONS = { localeTag: 'en-US', today: '2027-03-10', generateId: generateTestId };

const ana = buildContact({ name: 'Ana Robles', snoozedUntil: '2027-04-01' });
const otherAna = buildContact({ name: 'Ana Vega' });
const shake = buildProduct();
const records = buildRecords({
  contact: [ana, otherAna],
  product: [shake],
  stockLot: [buildStockLot({ productId: shake.id, quantity: 3 })],
});

const parseProposedAction = (action, options) =>
  parseAction(records, buildActionMessage(action), { ...OPTIONS, ...options });

describe('parseAction', () => {
  test('keeps the four decimals of a stated price in es-ES', () => {
    const action = buildSaleAction(ana, shake, {
      lines: [{ productIds: [shake.id], qty: 3, unitPrice: '16.6667' }],
    });

    const { submission } = parseProposedAction(action, { localeTag: 'es-ES' });

    expect(submission.fields.lines).toMatchObject([{ qty: 3, unitPrice: '16.6667' }]);
  });

  test('sums two lines of one product in the stock check', () => {
    const line = { productIds: [shake.id], qty: 2 };

    const result = parseProposedAction(buildSaleAction(ana, shake, { lines: [line, line] }));

    expect(result).toEqual({ errors: { [`stock.${shake.id}`]: 'sales:validation.onlyInStock:3' } });
  });

  test('reports a line whose product is unknown', () => {
    const lines = [
      { productIds: [shake.id], qty: 1 },
      { productIds: [], productName: 'serum', qty: 1 },
    ];

    expect(parseProposedAction(buildSaleAction(ana, shake, { lines }))).toEqual({
      errors: { 'lines.1': 'selectionRequired' },
    });
  });

  test('rejects a future sale date', () => {
    expect(parseProposedAction(buildSaleAction(ana, shake, { date: '2027-03-11' }))).toEqual({
      errors: { date: 'futureDate' },
    });
  });

  test('rejects a sale whose client was deleted after the proposal', () => {
    expect(parseProposedAction(buildSaleAction(buildContact(), shake))).toEqual({
      errors: { contactId: 'sales:validation.clientRequired' },
    });
  });

  test('does not replace a deleted selection with the remaining match', () => {
    const deletedId = generateTestId();
    const action = buildReminderAction({
      contactIds: [ana.id, deletedId],
      selections: { contactId: deletedId },
    });

    expect(parseProposedAction(action)).toEqual({ errors: { contactId: 'selectionRequired' } });
  });

  test('requires a choice between the matches of an appointment', () => {
    const action = buildAppointmentAction({ contactIds: [ana.id, otherAna.id] });

    expect(parseProposedAction(action)).toEqual({ errors: { contactId: 'selectionRequired' } });
  });

  test('accepts an appointment with a person who is not a contact', () => {
    const { submission } = parseProposedAction(buildAppointmentAction({ contactName: 'Nora' }));

    expect(submission.fields).toEqual({
      contactId: null,
      title: 'Demo',
      startsAt: '2027-03-12T16:00:00.000Z',
    });
  });

  test.each([buildSaleAction(ana, shake), buildAppointmentAction({ contactIds: [ana.id] })])(
    'ends the snooze of the contact of a $type',
    (action) => {
      expect(parseProposedAction(action).edits).toContainEqual(
        buildUpdate('contact', ana.id, { snoozedUntil: null }),
      );
    },
  );
});

describe('getActionState', () => {
  test('is confirmed when one device saved the record and another discarded the card', () => {
    const message = buildActionMessage(buildReminderAction(), { actionStatus: 'discarded' });

    expect(getActionState(buildRecords({ reminder: [buildReminder({ id: message.id })] }), message)).toBe(
      'confirmed',
    );
  });

  test('is proposed when the message has no actionStatus', () => {
    const message = buildActionMessage(buildReminderAction(), { actionStatus: null });

    expect(getActionState(records, message)).toBe('proposed');
  });

  test('is deleted when the confirmed record no longer exists', () => {
    const message = buildActionMessage(buildReminderAction(), { actionStatus: 'confirmed' });

    expect(getActionState(records, message)).toBe('deleted');
  });
});
