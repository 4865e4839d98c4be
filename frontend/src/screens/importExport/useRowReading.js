import { useState } from 'react';

import { detectColumnFormats } from '../../domain/import/columnFormats';
import { createRowReader } from '../../domain/import/rowReader';
import { useBusiness } from '../../hooks/useBusiness';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { useBatchProgress, yieldToEventLoop } from './useBatchProgress';

/** Reads and validates the rows of `table`. `reading` is `{rows, formats, ambiguities}`, or null before that. */
export function useRowReading({ kind, table, mapping }) {
  const { localeTag } = useFormatters();
  const { countryCode } = useBusiness();
  const today = useToday();
  const { progress, processInBatches } = useBatchProgress();
  const [isReading, setIsReading] = useState(false);
  const [reading, setReading] = useState(null);

  async function readRows(getColumnFormats) {
    setIsReading(true);
    await yieldToEventLoop();
    const { formats, ambiguities } = getColumnFormats();
    const readRow = createRowReader({ kind, table, mapping, formats, countryCode, today });
    const rows = [];
    await processInBatches(table.rows, (batch) => rows.push(...batch.map(readRow)));
    setReading({ rows, formats, ambiguities });
    setIsReading(false);
  }

  return {
    reading,
    isReading,
    progress,
    startReading: () => readRows(() => detectColumnFormats({ kind, table, mapping, localeTag })),
    changeFormat: (fieldName, format) =>
      readRows(() => ({ ...reading, formats: { ...reading.formats, [fieldName]: format } })),
    clearReading: () => setReading(null),
  };
}
