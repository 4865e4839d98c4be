import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, GroupedRow } from '../../components';
import { formatPhone } from '../../utils/phone';
import CheckRow from './CheckRow';

function AddressBookRow({ row, isSelected, isFirst, isLast, setSelected }) {
  const { t } = useTranslation('importExport');
  const { name, phone, notes: incompletePhones } = row.values;

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <CheckRow
        leading={<Avatar name={name} />}
        title={name}
        subtitle={phone ? formatPhone(phone) : (incompletePhones ?? t('noPhone'))}
        isChecked={isSelected}
        onPress={() => setSelected([row.entryId], !isSelected)}
      />
    </GroupedRow>
  );
}

export default memo(AddressBookRow);
