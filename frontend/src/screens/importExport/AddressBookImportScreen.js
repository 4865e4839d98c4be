import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildAddressBookRows } from '../../domain/import/addressBookRows';
import { useBusiness } from '../../hooks/useBusiness';
import AddressBookAccessStep from './AddressBookAccessStep';
import AddressBookSelectStep from './AddressBookSelectStep';
import ReviewSteps from './ReviewSteps';
import { useAddressBook } from './useAddressBook';
import { useSelection } from './useSelection';

const STEPS = ['select', 'preview', 'import'];

export default function AddressBookImportScreen({ navigation }) {
  const { t } = useTranslation('importExport');
  const { countryCode } = useBusiness();
  const addressBook = useAddressBook();
  const selection = useSelection();
  const [contactType, setContactType] = useState('client');
  const [selectedRows, setSelectedRows] = useState(null);
  const rows = useMemo(
    () => buildAddressBookRows(addressBook.entries, countryCode),
    [addressBook.entries, countryCode],
  );
  const planOptions = useMemo(() => ({ contactType }), [contactType]);
  const flow = { kind: 'contacts', title: t('addressBook.title'), steps: STEPS, hasRowNumbers: false };
  const fileAction = {
    label: t('addressBook.useFile'),
    onPress: () => navigation.replace('FileImport', { kind: 'contacts' }),
  };

  if (selectedRows) {
    return (
      <ReviewSteps
        flow={flow}
        rows={selectedRows}
        planOptions={planOptions}
        onBack={() => setSelectedRows(null)}
      />
    );
  }
  if (!addressBook.isReadable) {
    return <AddressBookAccessStep flow={flow} addressBook={addressBook} fileAction={fileAction} />;
  }
  return (
    <AddressBookSelectStep
      flow={flow}
      addressBook={addressBook}
      rows={rows}
      selection={selection}
      fileAction={fileAction}
      contactType={contactType}
      onContactTypeChange={setContactType}
      onContinue={setSelectedRows}
    />
  );
}
