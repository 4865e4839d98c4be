import { useActionAfterClose } from '../hooks/useActionAfterClose';
import IconTile from './IconTile';
import ListRow from './ListRow';
import Sheet from './Sheet';

/**
 * A menu in a Sheet. Choosing an action closes the sheet and then calls its `onPress`.
 * Other props (`isVisible`, `title`, `subtitle`) go to Sheet.
 * @param {{label: string, icon: string, onPress: Function, subtitle?: string, tone?: string,
 *   isDestructive?: boolean, isDisabled?: boolean}[]} props.actions
 */
export default function ActionSheet({ actions, onClose, ...sheetProps }) {
  const { closeThenRun, handleClosed } = useActionAfterClose(onClose);

  return (
    <Sheet {...sheetProps} onClose={onClose} onClosed={handleClosed} isPadded={false}>
      {actions.map(({ label, icon, onPress, subtitle, tone = 'teal', isDestructive, isDisabled }) => (
        <ListRow
          key={label}
          leading={icon && <IconTile icon={icon} tone={isDestructive ? 'red' : tone} size={40} />}
          title={label}
          titleColor={isDestructive ? 'error' : 'text'}
          subtitle={subtitle}
          isDisabled={isDisabled}
          onPress={() => closeThenRun(onPress)}
        />
      ))}
    </Sheet>
  );
}
