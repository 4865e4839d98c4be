import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, DateField, TimeField } from '../../components';
import FormInput from '../../components/form/FormInput';
import { OPEN_STATUS_BY_ENTITY } from '../../domain/agendaEdits';
import ContactField from '../shared/ContactField';
import FormScreen from '../shared/FormScreen';
import AgendaItemMenu from './AgendaItemMenu';

/** What the appointment and reminder forms share. `children` is the field for the title or text. */
export default function AgendaFormScreen({ entity, form, children }) {
  const { t } = useTranslation('calendar');
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const { control, original, record } = form;
  const isClosed = Boolean(record) && record.status !== OPEN_STATUS_BY_ENTITY[entity];
  const menuAction = {
    icon: 'ellipsis-horizontal',
    label: t('common:moreActions'),
    onPress: () => setIsMenuVisible(true),
  };

  return (
    <FormScreen
      form={form}
      title={t(original ? `${entity}.editTitle` : `${entity}.newTitle`)}
      submitLabel={t(`${entity}.save`)}
      actions={record ? [menuAction] : []}
    >
      {record?.status === 'done' && (
        <Banner tone="teal" icon="checkmark-circle" text={t(`${entity}.doneNotice`)} />
      )}
      {record?.status === 'cancelled' && <Banner icon="close-circle" text={t('cancelledNotice')} />}
      {children}
      <FormInput as={ContactField} control={control} name="contactId" label={t('contact')} isOptional />
      <FormInput as={DateField} control={control} name="date" label={t('common:date')} />
      <FormInput
        as={TimeField}
        control={control}
        name="time"
        label={t('common:time')}
        hint={t(isClosed ? 'rescheduleHint' : `${entity}.notificationHint`)}
      />
      {record && (
        <AgendaItemMenu
          isVisible={isMenuVisible}
          entity={entity}
          form={form}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </FormScreen>
  );
}
