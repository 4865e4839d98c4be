import isEqual from 'fast-deep-equal';
import { useMemo, useState } from 'react';

import { promoteFirstRow } from '../../domain/import/importTable';
import { listPossibleTotalFields } from '../../domain/import/rowTotalColumns';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';

/**
 * Holds the choices of the Columns step. `planOptions` go to planImport. `nextTable` is the next sheet with the
 * same headers, as in a workbook with a sheet for each month.
 */
export function useFileSettings(kind, tables) {
  const currentMonth = getMonth(useToday());
  const [tableIndex, setTableIndex] = useState(0);
  const [isFirstRowHeader, setIsFirstRowHeader] = useState(false);
  const [mapping, setMapping] = useState(tables[0].suggestedMapping);
  const [contactType, setContactType] = useState('client');
  const [selectedMonth, setMonth] = useState(null);

  const sourceTable = tables[tableIndex];
  const table = useMemo(
    () => (isFirstRowHeader ? promoteFirstRow(sourceTable) : sourceTable),
    [isFirstRowHeader, sourceTable],
  );
  const { titleMonth } = table;
  const month = selectedMonth ?? (titleMonth && titleMonth < currentMonth ? titleMonth : currentMonth);
  const planOptions = useMemo(
    () => ({
      contactType,
      month,
      possibleTotalFields: listPossibleTotalFields(kind, table.headers, mapping),
    }),
    [contactType, month, kind, table, mapping],
  );
  const hasSameHeaders = ({ headers, matchedFieldCount }) =>
    matchedFieldCount > 0 && isEqual(headers, table.headers);

  function selectTable(index) {
    setTableIndex(index);
    setIsFirstRowHeader(false);
    setMonth(null);
    setMapping(hasSameHeaders(tables[index]) ? mapping : tables[index].suggestedMapping);
  }

  return {
    table,
    tableIndex,
    mapping,
    isFirstRowHeader,
    isHeaderRecognized: table.matchedFieldCount > 0,
    planOptions,
    nextTable: tables.slice(tableIndex + 1).find(hasSameHeaders),
    selectTable,
    setIsFirstRowHeader,
    setMapping,
    setContactType,
    setMonth,
  };
}
