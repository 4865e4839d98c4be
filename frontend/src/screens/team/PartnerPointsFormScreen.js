import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components';
import { useFormatters } from '../../hooks/useFormatters';
import { capitalizeText } from '../../utils/text';
import ContactAvatar from '../shared/ContactAvatar';
import FormScreen from '../shared/FormScreen';
import PartnerFields from '../shared/PartnerFields';
import { usePartnerPointsForm } from './usePartnerPointsForm';

/** Route params: `contactId`, and `month`, which defaults to the current one. */
export default function PartnerPointsFormScreen({ route }) {
  const { t } = useTranslation('team');
  const { formatMonth } = useFormatters();
  const form = usePartnerPointsForm(route.params.contactId);
  const { setFocus } = form;

  useEffect(() => {
    setFocus('monthlyPoints');
  }, [setFocus]);

  return (
    <FormScreen form={form} title={t('partnerForm.title')}>
      <RowGroup>
        <ListRow
          leading={<ContactAvatar contact={form.contact} />}
          title={form.contact?.name}
          subtitle={capitalizeText(formatMonth(form.pointsMonth))}
        />
      </RowGroup>
      <PartnerFields form={form} />
    </FormScreen>
  );
}
