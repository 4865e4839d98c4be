import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { getReceivables } from 'frontend/src/domain/balances';
import { listChartPoints } from 'frontend/src/domain/dashboard';
import { listInventory } from 'frontend/src/domain/inventory';
import { createRecords } from 'frontend/src/domain/records';
import { listTeam } from 'frontend/src/domain/team';
import { getMonth } from 'frontend/src/utils/dates';
import { buildBusiness } from 'frontend/test/factories';
import { listMyDayCards } from 'frontend/test/myDayCards';

import { buildDemoDataset } from './demoDataset';

for (const today of ['2027-01-01', '2027-03-10', '2027-08-31', '2028-02-29']) {
  describe(`the demo on ${today}`, () => {
    const dataset = buildDemoDataset(today);
    const records = createRecords({ ...dataset.records, business: [buildBusiness(dataset.business)] });

    test('has every My Day reason', () => {
      const cards = listMyDayCards(records, today).map(({ contact, reason }) => [contact.name, reason]);

      assert.deepEqual(cards, [
        ['Carmen Villaseñor', 'appointmentToday'],
        ['Ana Robles', 'restockOverdue'],
        ['Greg Tanaka', 'restockDue'],
        ['Andrés Quiroga', 'prospectFollowUp'],
        ['Diana Kowalski', 'prospectFollowUp'],
        ['Will Dorsey', 'partnerCheckIn'],
        ['Helen Okafor', 'coldClient'],
      ]);
    });

    test('has a product of an earlier sale that is also running out', () => {
      const supplies = listMyDayCards(records, today).flatMap(({ alsoRunningOut }) => alsoRunningOut);

      assert.deepEqual(
        supplies.map(({ product }) => product.name),
        ['Collagen'],
      );
    });

    test('leaves only the current lots in stock', () => {
      const counts = listInventory(records, today).map(({ product, onHandCount }) => [
        product.name,
        onHandCount,
      ]);

      assert.deepEqual(counts, [
        ['Aloe Drink', 5],
        ['Collagen', 0],
        ['Herbal Tea', 2],
        ['Mixer Bottle', 12],
        ['Omega 3', 9],
        ['Protein Bars', 18],
        ['Spa Gift Set', 3],
        ['Vanilla Shake', 14],
      ]);
    });

    test('oversells no product', () => {
      const oversoldStocks = listInventory(records, today).filter(({ oversoldCount }) => oversoldCount > 0);

      assert.deepEqual(oversoldStocks, []);
    });

    test('has expiring and expired lots', () => {
      const names = listInventory(records, today, { filter: 'expiring' }).map(({ product }) => product.name);

      assert.deepEqual(names, ['Aloe Drink', 'Herbal Tea', 'Spa Gift Set']);
    });

    test('ends each past month within half of the goal', () => {
      const pastMonths = listChartPoints(records, getMonth(today), today).slice(0, -1);

      const outliers = pastMonths.filter(({ points }) => Math.abs(Number(points) - 2500) > 1250);
      assert.deepEqual(outliers, []);
    });

    test('has unpaid sales', () => {
      assert.equal(getReceivables(records).totalAmount, '148');
    });

    test('has a team of three levels', () => {
      const depths = new Set(listTeam(records, today).map(({ depth }) => depth));

      assert.deepEqual(depths, new Set([0, 1, 2]));
    });
  });
}
