import { useMemo, useState } from 'react';

import { promoteFirstRow } from '../../domain/import/importTable';
import { useToday } from '../../hooks/useToday';
import { getMonth } from '../../utils/dates';

/** Holds the choices of the Columns step. `planOptions` go to planImport. */
export function useFileSettings(tables) {
  const currentMonth = getMonth(useToday());
  const [tableIndex, setTableIndex] = useState(0);
  const [isFirstRowHeader, setIsFirstRowHeader] = useState(false);
  const [mapping, setMapping] = useState(tables[0].suggestedMapping);
  const [contactType, setContactType] = useState('client');
  const [chosenMonth, setMonth] = useState(null);

  const sourceTable = tables[tableIndex];
  const table = useMemo(
    () => (isFirstRowHeader ? promoteFirstRow(sourceTable) : sourceTable),
    [isFirstRowHeader, sourceTable],
  );
  const { titleMonth } = table;
  const month = chosenMonth ?? (titleMonth && titleMonth < currentMonth ? titleMonth : currentMonth);

  function selectTable(index) {
    setTableIndex(index);
    setIsFirstRowHeader(false);
    setMapping(tables[index].suggestedMapping);
  }

  return {
    table,
    tableIndex,
    mapping,
    isFirstRowHeader,
    isHeaderRecognized: table.matchedFieldCount > 0,
    planOptions: { contactType, month },
    selectTable,
    setIsFirstRowHeader,
    setMapping,
    setContactType,
    setMonth,
  };
}
