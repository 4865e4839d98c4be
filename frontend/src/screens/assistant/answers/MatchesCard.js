import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, RowGroup } from '../../../components';

const PAGE_SIZE = 5;

/**
 * One row for each record that a question named.
 * @param {object[]} props.matches Empty when all of them were deleted.
 * @param {(record: object) => ReactNode} props.renderMatch Returns a row with a key.
 */
export default function MatchesCard({ matches, renderMatch }) {
  const { t } = useTranslation('assistant');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

  return (
    <RowGroup dividerInset="none">
      {matches.length === 0 && (
        <ListRow
          leading={<IconTile icon="trash-outline" tone="gray" />}
          title={t('common:deletedRecord.title')}
          titleColor="textSecondary"
        />
      )}
      {matches.slice(0, visibleCount).map(renderMatch)}
      {matches.length > visibleCount && (
        <Button
          variant="text"
          label={t('answers.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}
