import { useTranslation } from 'react-i18next';

import { ChoiceField } from '../../components';
import { CONTACT_TYPES } from '../../domain/validation/contactSchema';

/** Props go to ChoiceField. */
export default function ContactTypeField(fieldProps) {
  const { t } = useTranslation();
  const options = CONTACT_TYPES.map((type) => ({ value: type, label: t(`contactType.${type}`) }));

  return <ChoiceField {...fieldProps} options={options} />;
}
