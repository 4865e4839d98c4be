import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChipGroup, ListSkeleton, Screen, ScreenHeader, SearchField } from '../../components';
import { spacing } from '../../constants/theme';
import { groupContactsByInitial, searchContacts } from '../../domain/contactSearch';
import { getContactSummary } from '../../domain/contactSummary';
import { listRecords } from '../../domain/records';
import { CONTACT_TYPES } from '../../domain/validation/contactSchema';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import SectionedList from '../shared/SectionedList';
import ContactRow from './ContactRow';
import ContactsEmptyState from './ContactsEmptyState';

export default function ContactsScreen({ navigation }) {
  const { t } = useTranslation('contacts');
  const records = useRecords();
  const today = useToday();
  const listRef = useRef(null);
  const [query, setQuery] = useState('');
  const [type, setType] = useState(null);
  useScrollToTop(listRef);

  const sections = groupContactsByInitial(searchContacts(records, { query, type }));
  const shouldShowFilter = type !== null || listRecords(records, 'contact').length > 0;
  const typeOptions = [
    { value: null, label: t('common:all') },
    ...CONTACT_TYPES.map((value) => ({ value, label: t(`common:contactType.${value}`) })),
  ];
  const addAction = {
    icon: 'person-add-outline',
    label: t('form.newTitle'),
    onPress: () => navigation.navigate('ContactForm', { draft: { type } }),
  };

  function handleQueryChange(text) {
    setQuery(text);
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Screen>
      <ScreenHeader title={t('common:tabs.contacts')} actions={[addAction]}>
        <SearchField
          value={query}
          onChange={handleQueryChange}
          placeholder={t('common:contactPicker.search')}
        />
      </ScreenHeader>
      <SectionedList
        ref={listRef}
        sections={sections.map(({ initial, contacts }) => ({ label: initial, items: contacts }))}
        getItemKey={(contact) => contact.id}
        renderItem={(contact) => (
          <ContactRow contact={contact} {...getContactSummary(records, contact.id, today)} />
        )}
        keyboardDismissMode="on-drag"
        header={
          shouldShowFilter && (
            <ChipGroup
              isScrollable
              label={t('list.typeFilter')}
              options={typeOptions}
              value={type}
              onChange={setType}
              style={styles.typeFilter}
            />
          )
        }
        skeleton={<ListSkeleton rowCount={8} />}
        emptyState={<ContactsEmptyState query={query} type={type} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A chip's touch target is taller than its pill.
  typeFilter: { marginVertical: -spacing.xs },
});
