import { Icon, ListRow } from '../../components';

/**
 * A ListRow that acts as one checkbox or radio button. Other props go to ListRow.
 * @param {'checkbox'|'radio'} [props.role]
 */
export default function CheckRow({ role = 'checkbox', isChecked, ...rowProps }) {
  const iconProps = isChecked
    ? { name: 'checkmark-circle', color: 'primaryText' }
    : { name: 'ellipse-outline', color: 'inputBorder' };

  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isChecked}
      trailing={<Icon {...iconProps} size={24} />}
    />
  );
}
