import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '../../components';
import { summarizeEdits } from '../../domain/import/importSummary';
import { APPEARANCE_BY_KIND, APPEARANCE_BY_STATUS } from './tileAppearance';

const SKIPPED_STATUSES = ['duplicate', 'invalid'];

const APPEARANCE_BY_ITEM = {
  ...APPEARANCE_BY_KIND,
  ...APPEARANCE_BY_STATUS,
  addedContacts: APPEARANCE_BY_KIND.contacts,
  updatedContacts: APPEARANCE_BY_STATUS.updated,
  lots: { icon: 'layers-outline', tone: 'orange' },
};

/** The records that the first `savedCount` edits of `plan` saved, and the rows that it skipped. */
export default function SummaryCounts({ plan, savedCount }) {
  const { t } = useTranslation('importExport');
  const savedItems = useMemo(() => summarizeEdits(plan.edits.slice(0, savedCount)), [plan, savedCount]);
  const skippedItems = SKIPPED_STATUSES.map((name) => ({ name, count: plan.outcomesByStatus[name].length }));

  return (
    <RowGroup>
      {[...savedItems, ...skippedItems.filter(({ count }) => count > 0)].map(({ name, count }) => (
        <ListRow
          key={name}
          leading={<IconTile {...APPEARANCE_BY_ITEM[name]} />}
          title={t(`summary.items.${name}`, { count })}
        />
      ))}
    </RowGroup>
  );
}
