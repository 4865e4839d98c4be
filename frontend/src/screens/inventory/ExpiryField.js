import { useTranslation } from 'react-i18next';

import { DateField, RowGroup, SwitchRow } from '../../components';

/**
 * The expiry date of a lot, and the switch for one that does not expire.
 * @param {?string} props.value A date, null for no expiry, or '' until the user has chosen.
 */
export default function ExpiryField({ value, onChange, error, minimumDate, ref }) {
  const { t } = useTranslation('inventory');
  const hasNoExpiry = value === null;

  return (
    <>
      <DateField
        ref={ref}
        label={t('lotForm.expiresOn')}
        value={value || null}
        onChange={onChange}
        error={error}
        minimumDate={minimumDate}
        placeholder={t(hasNoExpiry ? 'none' : 'components:chooseDate')}
        isDisabled={hasNoExpiry}
      />
      <RowGroup>
        <SwitchRow
          label={t('lot.noExpiry')}
          value={hasNoExpiry}
          onChange={(isOn) => onChange(isOn ? null : '')}
        />
      </RowGroup>
    </>
  );
}
