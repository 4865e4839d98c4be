import { useRecord } from '../../hooks/useRecord';
import ContactAvatar from './ContactAvatar';
import ContactField from './ContactField';
import SelectRow from './SelectRow';

/** A ContactField in the shape of a row, for a RowGroup. */
export default function ContactRowField(fieldProps) {
  const contact = useRecord('contact', fieldProps.value);
  return <ContactField as={SelectRow} leading={<ContactAvatar contact={contact} />} {...fieldProps} />;
}
