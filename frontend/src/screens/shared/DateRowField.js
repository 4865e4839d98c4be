import { DateField, IconTile } from '../../components';
import SelectRow from './SelectRow';

/** A DateField in the shape of a row, for a RowGroup. */
export default function DateRowField(fieldProps) {
  return (
    <DateField as={SelectRow} leading={<IconTile icon="calendar-outline" tone="blue" />} {...fieldProps} />
  );
}
