import { useActionAfterClose } from '../hooks/useActionAfterClose';
import PickerList from './PickerList';
import Sheet from './Sheet';

/**
 * A searchable single choice in a full-height Sheet. Choosing an option calls `onSelect`, then `onClose`.
 * @param {{value: *, label: string, subtitle?: string, trailing?: ReactNode, isDisabled?: boolean}[]} props.options
 *   The search matches `label` and `subtitle`, ignoring case and accents.
 * @param {*} [props.value] The selected option's value.
 * @param {(value: *, option: object) => void} props.onSelect
 * @param {(option: object) => ReactNode} [props.renderLeading] Returns an Avatar or IconTile.
 * @param {string} [props.searchPlaceholder]
 * @param {object} [props.emptyState] EmptyState props, shown when `options` is empty.
 * @param {{label: string, onPress: (query: string) => void}} [props.createAction] Runs once the sheet has closed.
 */
export default function PickerSheet({ isVisible, onClose, title, onSelect, createAction, ...listProps }) {
  const { closeThenRun, handleClosed } = useActionAfterClose(onClose);

  function handleSelect(option) {
    onSelect(option.value, option);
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
