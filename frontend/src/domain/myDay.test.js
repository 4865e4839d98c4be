import {
  buildAppointment,
  buildContact,
  buildInteraction,
  buildProduct,
  buildProductSale,
  buildRecords,
  buildReminder,
} from '../../test/factories';
import { listMyDayCards } from '../../test/myDayCards';
import { getMyDay } from './myDay';
import { updateRecords } from './records';

const TODAY = '2027-03-10';
const shake = buildProduct({ daysPerUnit: 10 });
const tea = buildProduct({ name: 'Herbal Tea', daysPerUnit: 30 });

const buildContacts = (type, ids) => ids.map((id) => buildContact({ id, type }));
const buildShakeSale = (contactId, date) => buildProductSale(shake, { contactId, date });

function listCardKeys(recordLists) {
  return listMyDayCards(buildRecords({ product: [shake], ...recordLists }), TODAY).map((card) => card.key);
}

describe('order', () => {
  test('ranks the six reasons', () => {
    const keys = listCardKeys({
      contact: [
        buildContact({ id: 'cold', createdAt: '2027-01-01T09:00:00.000Z' }),
        buildContact({ id: 'partner', type: 'partner' }),
        buildContact({ id: 'prospect', type: 'prospect' }),
        ...buildContacts('client', ['due', 'overdue', 'visit']),
      ],
      sale: [buildShakeSale('due', '2027-03-01'), buildShakeSale('overdue', '2027-02-20')],
      appointment: [buildAppointment({ contactId: 'visit' })],
    });

    expect(keys).toEqual(['visit', 'overdue', 'due', 'prospect', 'partner', 'cold']);
  });

  test('lists appointments by each contact’s earliest time', () => {
    const appointment = [
      buildAppointment({ contactId: 'afternoon', startsAt: '2027-03-10T15:00:00.000Z' }),
      buildAppointment({ contactId: 'morning', startsAt: '2027-03-10T20:00:00.000Z' }),
      buildAppointment({ contactId: 'morning', startsAt: '2027-03-10T09:00:00.000Z' }),
    ];
    const contact = buildContacts('client', ['afternoon', 'morning']);

    expect(listCardKeys({ contact, appointment })).toEqual(['morning', 'afternoon']);
  });

  test('lists overdue restocks newest first', () => {
    const sale = [buildShakeSale('old', '2027-01-10'), buildShakeSale('recent', '2027-02-25')];

    expect(listCardKeys({ contact: buildContacts('client', ['old', 'recent']), sale })).toEqual([
      'recent',
      'old',
    ]);
  });

  test('lists due restocks soonest first', () => {
    const sale = [buildShakeSale('later', '2027-03-03'), buildShakeSale('soon', '2027-03-01')];

    expect(listCardKeys({ contact: buildContacts('client', ['later', 'soon']), sale })).toEqual([
      'soon',
      'later',
    ]);
  });

  test('lists never-contacted people newest first, then the longest wait', () => {
    const contact = [
      ...buildContacts('prospect', ['calledInFebruary', 'calledInJanuary']),
      buildContact({ id: 'addedFirst', type: 'prospect', createdAt: '2027-03-01T09:00:00.000Z' }),
      buildContact({ id: 'addedLast', type: 'prospect', createdAt: '2027-03-01T10:00:00.000Z' }),
    ];
    const interaction = [
      buildInteraction({ contactId: 'calledInFebruary', at: '2027-02-01T09:00:00.000Z' }),
      buildInteraction({ contactId: 'calledInJanuary', at: '2027-01-01T09:00:00.000Z' }),
    ];

    expect(listCardKeys({ contact, interaction })).toEqual([
      'addedLast',
      'addedFirst',
      'calledInJanuary',
      'calledInFebruary',
    ]);
  });
});

describe('cards', () => {
  const contact = buildContacts('client', ['ana']);

  test('name the product that ran out and the others that are running out', () => {
    const sale = [
      buildShakeSale('ana', '2027-02-26'),
      buildProductSale(tea, { contactId: 'ana', date: '2027-02-11' }),
    ];

    const [card] = listMyDayCards(buildRecords({ contact, product: [shake, tea], sale }), TODAY);

    expect(card.supply).toMatchObject({ product: shake, restockDate: '2027-03-08', daysLeft: -2 });
    expect(card.alsoRunningOut).toMatchObject([{ product: tea, daysLeft: 3 }]);
  });

  test('name the product that ran out last when several are overdue', () => {
    const sale = [
      buildShakeSale('ana', '2027-02-01'),
      buildProductSale(tea, { contactId: 'ana', date: '2027-02-01' }),
    ];

    const [card] = listMyDayCards(buildRecords({ contact, product: [shake, tea], sale }), TODAY);

    expect(card.supply.product).toBe(tea);
  });

  test('count the days since the last contact', () => {
    const interaction = [buildInteraction({ contactId: 'ana', at: '2027-02-06T09:00:00.000Z' })];

    const [card] = listMyDayCards(buildRecords({ contact, interaction }), TODAY);

    expect(card).toMatchObject({ reason: 'coldClient', daysSinceActivity: 32 });
  });

  test('keep their identity when another contact is marked contacted', () => {
    const records = buildRecords({ contact: buildContacts('prospect', ['ana', 'greg']) });
    const [, gregCard] = getMyDay(records, TODAY).rows;
    const call = buildInteraction({ contactId: 'ana' });

    const { rows } = getMyDay(
      updateRecords(records, [{ entity: 'interaction', id: call.id, record: call }]),
      TODAY,
    );

    expect(rows).toHaveLength(1);
    expect(rows[0]).toBe(gregCard);
  });

  test('follow a change of the device’s time zone', () => {
    const appointment = [buildAppointment({ contactId: 'ana', startsAt: '2027-03-11T02:00:00.000Z' })];
    const records = buildRecords({ contact, appointment });
    expect(listMyDayCards(records, TODAY)).toEqual([]);

    setTimeZone('America/Bogota');

    expect(listMyDayCards(records, TODAY)).toMatchObject([{ reason: 'appointmentToday' }]);
  });
});

describe('getMyDay', () => {
  const sixProspects = buildContacts('prospect', ['f', 'e', 'd', 'c', 'b', 'a']);

  test('is empty for a new business', () => {
    expect(getMyDay(buildRecords(), TODAY)).toEqual({
      rows: [],
      cardCount: 0,
      doneCount: 0,
      agendaItems: [],
    });
  });

  test('shows five cards of a reason and then a "Show all" row', () => {
    const { rows, cardCount } = getMyDay(buildRecords({ contact: sixProspects }), TODAY);

    expect(rows.map((row) => row.key)).toEqual(['a', 'b', 'c', 'd', 'e', 'prospectFollowUp']);
    expect(rows[5]).toMatchObject({ type: 'showAll', cardCount: 6 });
    expect(cardCount).toBe(6);
  });

  test('has no "Show all" row for exactly five cards', () => {
    const { rows } = getMyDay(buildRecords({ contact: sixProspects.slice(1) }), TODAY);

    expect(rows.map((row) => row.key)).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  test('shows every card of an expanded reason', () => {
    const { rows } = getMyDay(buildRecords({ contact: sixProspects }), TODAY, ['prospectFollowUp']);

    expect(rows.map((row) => row.key)).toEqual(['a', 'b', 'c', 'd', 'e', 'f']);
  });

  test('counts each person contacted today once', () => {
    const interaction = [
      buildInteraction({ contactId: 'a', kind: 'call' }),
      buildInteraction({ contactId: 'a', kind: 'message' }),
      buildInteraction({ contactId: 'b', kind: 'note' }),
      buildInteraction({ contactId: 'c', at: '2027-03-09T23:59:00.000Z' }),
    ];

    expect(getMyDay(buildRecords({ contact: sixProspects, interaction }), TODAY).doneCount).toBe(1);
  });

  test('summarizes open reminders due today or earlier', () => {
    const reminder = [
      buildReminder({ text: 'Today' }),
      buildReminder({ text: 'Overdue', dueAt: '2027-03-01T09:00:00.000Z' }),
      buildReminder({ text: 'Done', status: 'done' }),
      buildReminder({ text: 'Tomorrow', dueAt: '2027-03-11T00:00:00.000Z' }),
    ];

    const { agendaItems } = getMyDay(buildRecords({ reminder }), TODAY);

    expect(agendaItems.map((item) => item.title)).toEqual(['Overdue', 'Today']);
  });

  test('summarizes the appointments of today that have no contact', () => {
    const appointment = [
      buildAppointment({ title: 'No contact' }),
      buildAppointment({ title: 'Deleted contact', contactId: 'deleted' }),
      buildAppointment({ title: 'Has a card', contactId: 'a' }),
    ];

    const { agendaItems } = getMyDay(buildRecords({ contact: sixProspects, appointment }), TODAY);

    expect(agendaItems.map((item) => item.title)).toEqual(['No contact', 'Deleted contact']);
  });
});
