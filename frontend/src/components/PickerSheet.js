import { useActionAfterClose } from '../hooks/useActionAfterClose';
import PickerList from './PickerList';
import Sheet from './Sheet';

/**
 * A searchable single choice in a full-height Sheet. Choosing an item calls `onSelect`, then `onClose`.
 * @param {(query: string) => {id: string}[]} props.searchItems Called only while the sheet is visible.
 * @param {(item: object) => object} props.getRowProps Returns the ListRow props of a rendered item.
 * @param {string} [props.selectedId]
 * @param {(item: object) => void} props.onSelect
 * @param {string} [props.searchPlaceholder]
 * @param {object} [props.emptyState] EmptyState props, shown when there are no items.
 * @param {{label: string, onPress: (query: string) => void}} [props.createAction] Runs once the sheet has closed.
 */
export default function PickerSheet({ isVisible, onClose, title, onSelect, createAction, ...listProps }) {
  const { closeThenRun, handleClosed } = useActionAfterClose(onClose);

  function handleSelect(item) {
    onSelect(item);
    onClose();
  }

  return (
    <Sheet isFullHeight isVisible={isVisible} title={title} onClose={onClose} onClosed={handleClosed}>
      <PickerList
        {...listProps}
        onSelect={handleSelect}
        createLabel={createAction?.label}
        onCreate={(query) => closeThenRun(() => createAction.onPress(query))}
      />
    </Sheet>
  );
}
