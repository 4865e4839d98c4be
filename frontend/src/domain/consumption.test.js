import { buildConsumption, buildProduct, buildRecords } from '../../test/factories';
import { listConsumptionSummaries } from './consumption';

const TODAY = '2027-03-10';
const product = [
  buildProduct({ id: 'cup', name: 'Cup', daysPerUnit: 0 }),
  buildProduct({ id: 'omega', name: 'Omega', daysPerUnit: 30 }),
  buildProduct({ id: 'tea', name: 'Tea', daysPerUnit: 5 }),
];

const listSummaries = (consumption) =>
  listConsumptionSummaries(buildRecords({ product, consumption }), TODAY);

test('projects one unit of a 30-day product 30 days ahead', () => {
  const summaries = listSummaries([buildConsumption({ productId: 'omega', date: TODAY })]);

  expect(summaries).toMatchObject([{ supply: { restockDate: '2027-04-09', daysLeft: 30 } }]);
});

test('counts every intake as used and projects from the last date only', () => {
  const [summary] = listSummaries([
    buildConsumption({ productId: 'tea', date: '2027-03-08', qty: 1 }),
    buildConsumption({ productId: 'tea', date: '2027-02-01', qty: 4 }),
    buildConsumption({ productId: 'tea', date: '2027-03-08', qty: 2 }),
  ]);

  expect(summary).toMatchObject({
    usedCount: 7,
    lastIntakeDate: '2027-03-08',
    supply: { restockDate: '2027-03-23' },
  });
});

test('lists the soonest restock first and products without one last', () => {
  const summaries = listSummaries(product.map(({ id }) => buildConsumption({ productId: id })));

  expect(summaries.map((summary) => summary.product.id)).toEqual(['tea', 'omega', 'cup']);
});

test('lists a product that ran out more than 30 days ago after those in use', () => {
  const summaries = listSummaries([
    buildConsumption({ productId: 'tea', date: '2027-01-01' }),
    buildConsumption({ productId: 'omega', date: TODAY }),
  ]);

  expect(summaries.map((summary) => summary.product.id)).toEqual(['omega', 'tea']);
});
