import { useTranslation } from 'react-i18next';

import { SwitchRow } from '../../components';

/** The input for `deductsStock`, which is false while "Shipped by my company" is on. */
export default function ShippingSwitch({ value: deductsStock, onChange }) {
  const { t } = useTranslation('sales');

  return (
    <SwitchRow
      label={t('shippedByCompany')}
      hint={t('shippedByCompanyHint')}
      value={!deductsStock}
      onChange={(isShippedByCompany) => onChange(!isShippedByCompany)}
    />
  );
}
