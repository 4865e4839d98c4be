import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListRow, SelectField, Sheet } from '../../components';
import { joinDetails } from '../../utils/text';
import { useLotTexts } from './useLotTexts';

/**
 * An input whose `value` is the id of one of `lots`. It offers the lots that have units.
 * @param {import('../../domain/stock').LotStatus[]} props.lots
 */
export default function LotField({ lots, value, onChange }) {
  const { t } = useTranslation('inventory');
  const { describeExpiry, describeReceipt } = useLotTexts();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isSelected = (status) => status.lot.id === value;

  function handleSelect(lotId) {
    onChange(lotId);
    setIsSheetVisible(false);
  }

  function renderOption(status) {
    return (
      <ListRow
        key={status.lot.id}
        aria-selected={isSelected(status)}
        leading={<IconTile icon="layers-outline" tone={status.isExpired ? 'red' : 'teal'} />}
        title={describeExpiry(status)}
        subtitle={joinDetails([
          t('lot.remainingCount', { count: status.remainingCount }),
          describeReceipt(status),
        ])}
        trailing={isSelected(status) && <Icon name="checkmark-circle" size={24} color="primaryText" />}
        onPress={() => handleSelect(status.lot.id)}
      />
    );
  }

  return (
    <>
      <SelectField
        label={t('lot.label')}
        icon="layers-outline"
        value={describeExpiry(lots.find(isSelected))}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('lot.label')}
        onClose={() => setIsSheetVisible(false)}
        isPadded={false}
      >
        {lots.filter((status) => status.remainingCount > 0 || isSelected(status)).map(renderOption)}
      </Sheet>
    </>
  );
}
