import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, FormLayout, Screen, ScreenHeader } from '../../components';
import DeletedRecordScreen from './DeletedRecordScreen';
import EditedBy from './EditedBy';

/**
 * The frame of a form: a header with Close, the fields in `children`, and the submit button.
 * @param {object} props.form The result of useRecordForm or useScreenForm.
 * @param {string} [props.submitLabel] Defaults to "Save".
 * @param {object[]} [props.actions] Actions of the header.
 * @param {ReactNode} [props.summary] Shown above the submit button.
 */
export default function FormScreen({ form, title, submitLabel, actions, summary, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (form.isDeleted) {
    return <DeletedRecordScreen title={title} onBack={form.closeScreen} />;
  }

  const footer = (
    <>
      {summary}
      <Button
        label={submitLabel ?? t('save')}
        isLoading={form.formState.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <Screen>
      <ScreenHeader title={title} onClose={navigation.goBack} actions={actions} />
      <FormLayout footer={footer}>
        {children}
        {form.record && <EditedBy record={form.record} />}
      </FormLayout>
    </Screen>
  );
}
