import { useTranslation } from 'react-i18next';

import { Button, IconTile, ListRow, RowGroup } from '../../../components';

const PREVIEW_ITEM_COUNT = 3;

/**
 * A heading row that calls `onOpen`, the first `items`, and `children`.
 * @param {string} props.icon An Ionicons name.
 * @param {string} props.tone One of TONES.
 * @param {number} [props.itemCount] The length of the whole list, when `items` is only its start.
 * @param {(item: object) => ReactNode} [props.renderItem] Returns a row with a key.
 */
export default function AnswerCard({
  icon,
  tone,
  overline,
  title,
  items = [],
  itemCount = items.length,
  renderItem,
  onOpen,
  children,
}) {
  const { t } = useTranslation('assistant');

  return (
    <RowGroup dividerInset="none">
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        overline={overline}
        title={title}
        chevron="forward"
        onPress={onOpen}
      />
      {items.slice(0, PREVIEW_ITEM_COUNT).map((item) => renderItem(item))}
      {itemCount > PREVIEW_ITEM_COUNT && (
        <Button variant="text" label={t('answers.seeAll', { itemCount })} onPress={onOpen} />
      )}
      {children}
    </RowGroup>
  );
}
