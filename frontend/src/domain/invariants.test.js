import * as fc from 'fast-check';

import { listMyDayCards } from '../../test/myDayCards';
import { recordListsArbitrary, timeZoneArbitrary, TODAY } from '../../test/recordArbitraries';
import { sumBy } from '../utils/collections';
import { addDays, toInstant, toLocalDate } from '../utils/dates';
import { getReceivables } from './balances';
import { listInventory } from './inventory';
import { buildMarkContactedEdits } from './markContacted';
import { computeNotificationSchedule } from './notificationSchedule';
import { createRecords, getRecord, updateRecords } from './records';
import { listTeam } from './team';
import { listProductsToOrder } from './toOrder';

const PROPERTY_OPTIONS = { seed: 20270320, numRuns: 100 };

/** Runs `check(recordLists, ...values)` on generated businesses in several time zones. */
function checkProperty(check, ...arbitraries) {
  const property = fc.property(
    timeZoneArbitrary,
    recordListsArbitrary,
    ...arbitraries,
    (timeZone, ...values) => {
      setTimeZone(timeZone);
      check(...values);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
}

function applyEdits(records, edits) {
  const updates = edits.map(({ entity, op, payload }) => ({
    entity,
    id: payload.id,
    record: op === 'delete' ? null : { ...getRecord(records, entity, payload.id), ...payload },
  }));
  return updateRecords(records, updates);
}

function computeResults(records) {
  return {
    cards: listMyDayCards(records, TODAY),
    inventory: listInventory(records, TODAY),
    productsToOrder: listProductsToOrder(records, TODAY),
    receivables: getReceivables(records),
    team: listTeam(records, TODAY),
  };
}

const countNetUnits = (stock) => sumBy(stock.lots, (lot) => lot.remainingCount) - stock.oversoldCount;

test('units received minus units sold equal units remaining minus units oversold', () => {
  checkProperty(({ product, stockLot, sale }) => {
    const soldLines = sale.filter(({ deductsStock }) => deductsStock).flatMap(({ lines }) => lines);
    const expected = sumBy(stockLot, (lot) => lot.quantity) - sumBy(soldLines, (line) => line.qty);

    const inventory = listInventory(createRecords({ product, stockLot, sale }), TODAY);

    expect(sumBy(inventory, countNetUnits)).toBe(expected);
  });
});

test('a product’s history accounts for every unit, and no lot is negative', () => {
  checkProperty((recordLists) => {
    for (const stock of listInventory(createRecords(recordLists), TODAY)) {
      expect(sumBy(stock.history, (movement) => movement.unitChange)).toBe(countNetUnits(stock));
      expect(stock.lots.filter((lot) => lot.remainingCount < 0)).toEqual([]);
    }
  });
});

test('no result depends on the order in which records arrived', () => {
  checkProperty((recordLists, generateValue) => {
    const shuffleList = (list) => generateValue(fc.shuffledSubarray, list, { minLength: list.length });
    const shuffledLists = Object.fromEntries(
      Object.entries(recordLists).map(([entity, list]) => [entity, shuffleList(list)]),
    );

    expect(computeResults(createRecords(shuffledLists))).toEqual(computeResults(createRecords(recordLists)));
  }, fc.gen());
});

test('memoized results equal fresh ones after the records of any one entity change', () => {
  checkProperty(
    (recordLists, otherLists, generateValue) => {
      const entity = generateValue(fc.constantFrom, ...Object.keys(recordLists));
      const records = createRecords(recordLists);
      computeResults(records);

      const nextRecords = updateRecords(records, [
        ...recordLists[entity].map(({ id }) => ({ entity, id, record: null })),
        ...otherLists[entity].map((record) => ({ entity, id: record.id, record })),
      ]);

      const uncachedRecords = createRecords(
        structuredClone({ ...recordLists, [entity]: otherLists[entity] }),
      );
      expect(computeResults(nextRecords)).toEqual(computeResults(uncachedRecords));
    },
    recordListsArbitrary,
    fc.gen(),
  );
});

test('a contact never has two cards', () => {
  checkProperty((recordLists, dayCount) => {
    const contactIds = listMyDayCards(createRecords(recordLists), addDays(TODAY, dayCount)).map(
      (card) => card.contact.id,
    );

    expect(contactIds).toEqual([...new Set(contactIds)]);
  }, fc.nat(14));
});

test('Mark contacted removes any card, and its undo restores it', () => {
  checkProperty((recordLists) => {
    const records = createRecords(recordLists);
    const cards = listMyDayCards(records, TODAY);

    for (const card of cards) {
      const options = {
        interactionId: 'new',
        contactId: card.contact.id,
        kind: 'call',
        now: toInstant(TODAY, '09:00'),
      };
      const { edits, undoEdits } = buildMarkContactedEdits(records, options);
      const markedRecords = applyEdits(records, edits);

      expect(listMyDayCards(markedRecords, TODAY)).toEqual(cards.filter((other) => other !== card));
      expect(listMyDayCards(applyEdits(markedRecords, undoEdits), TODAY)).toEqual(cards);
    }
  });
});

test('each daily summary counts the My Day cards of its day', () => {
  const dates = Array.from({ length: 14 }, (_, index) => addDays(TODAY, index));

  checkProperty((recordLists) => {
    const records = createRecords(recordLists);
    const expected = dates
      .map((date) => ({ date, cardCount: listMyDayCards(records, date).length }))
      .filter(({ cardCount }) => cardCount > 0);

    const actual = computeNotificationSchedule(records, toInstant(TODAY, '00:00'))
      .filter((entry) => entry.kind === 'dailySummary')
      .map(({ at, periods }) => ({ date: toLocalDate(at), cardCount: periods.length }));

    expect(actual).toEqual(expected);
  });
});

test('the team lists every partner once, whoever sponsors them', () => {
  checkProperty((recordLists) => {
    const expected = recordLists.contact.filter(({ type }) => type === 'partner').map(({ id }) => id);

    const actual = listTeam(createRecords(recordLists), TODAY).map(({ contact }) => contact.id);

    expect(actual.sort()).toEqual(expected);
  });
});
