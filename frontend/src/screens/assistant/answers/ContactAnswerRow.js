import { useNavigation } from '@react-navigation/native';

import { ListRow } from '../../../components';
import ContactAvatar from '../../shared/ContactAvatar';

/** A row that opens `contact`. Other props go to ListRow. */
export default function ContactAnswerRow({ contact, ...rowProps }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<ContactAvatar contact={contact} />}
      title={contact.name}
      onPress={() => navigation.navigate('ContactDetail', { id: contact.id })}
      {...rowProps}
    />
  );
}
