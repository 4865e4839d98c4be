import { buildTreeRows } from './treeLayout';

const buildRows = (depths) => buildTreeRows(depths.map((depth) => ({ depth })));

test('continues a guide until the last child of its partner', () => {
  const rows = buildRows([0, 1, 2, 1, 2]);

  expect(rows.map((row) => row.guideLevels)).toEqual([[0], [0, 1], [0], [1], []]);
});

test('puts each top-level partner in a card with their descendants', () => {
  expect(buildRows([0, 1, 0])).toMatchObject([
    { isFirst: true, isLast: false },
    { isFirst: false, isLast: true },
    { isFirst: true, isLast: true },
  ]);
});

test('stops indenting after three levels', () => {
  const rows = buildRows([0, 1, 2, 3, 4, 5]);

  expect(rows.map((row) => row.indentLevel)).toEqual([0, 1, 2, 3, 3, 3]);
});
