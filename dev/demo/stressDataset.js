import { multiplyDecimals } from 'frontend/src/utils/decimal';

import { buildDemoDataset } from './demoDataset';

const NAME_LENGTH = 80;
const MONEY_FACTOR = 1_000_000;
const POINTS_FACTOR = 100_000;
const PERSON_SUFFIX = 'de la Santísima Trinidad Fernández de Córdoba y Montenegro Echeverría de los Monteros';
const TITLE_SUFFIX = 'edición especial de aniversario para toda la familia con envío a domicilio incluido';

const extendText = (text, suffix) => `${text} ${suffix}`.slice(0, NAME_LENGTH).trim();
const scaleMoney = (amount) => multiplyDecimals(amount, MONEY_FACTOR);
const scalePoints = (points) => multiplyDecimals(points, POINTS_FACTOR);

const GET_OVERRIDES_BY_ENTITY = {
  contact: ({ name }) => ({ name: extendText(name, PERSON_SUFFIX) }),
  product: ({ name, price, cost, points }) => ({
    name: extendText(name, TITLE_SUFFIX),
    price: scaleMoney(price),
    cost: scaleMoney(cost),
    points: scalePoints(points),
  }),
  sale: ({ lines, unpaidAmount }) => ({
    lines: lines.map((line) => ({
      ...line,
      unitPrice: scaleMoney(line.unitPrice),
      unitCost: scaleMoney(line.unitCost),
      points: scalePoints(line.points),
    })),
    unpaidAmount: scaleMoney(unpaidAmount),
  }),
  payment: ({ amount }) => ({ amount: scaleMoney(amount) }),
  appointment: ({ title }) => ({ title: extendText(title, TITLE_SUFFIX) }),
  reminder: ({ text }) => ({ text: extendText(text, TITLE_SUFFIX) }),
  partnerPoints: ({ points }) => ({ points: scalePoints(points) }),
};

/**
 * Returns the demo with 80-character names and nine-digit amounts. Every name starts with its demo name, so
 * one locator matches both datasets.
 */
export function buildStressDataset(today) {
  const { business, records } = buildDemoDataset(today);
  for (const [entity, getOverrides] of Object.entries(GET_OVERRIDES_BY_ENTITY)) {
    records[entity] = records[entity].map((record) => ({ ...record, ...getOverrides(record) }));
  }
  return {
    business: {
      name: extendText(business.name, TITLE_SUFFIX),
      currency: 'MXN',
      pointsGoal: business.pointsGoal * POINTS_FACTOR,
    },
    records,
  };
}
