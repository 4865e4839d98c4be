import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, FormLayout, RowGroup, Screen, ScreenHeader } from '../../components';
import FormInput from '../../components/form/FormInput';
import { spacing } from '../../constants/theme';
import { buildNameConfirmationSchema } from '../../domain/validation/businessSchemas';
import { useBusiness } from '../../hooks/useBusiness';
import { useSessionActions } from '../../hooks/useSessionActions';
import { useSnackbar } from '../../hooks/useSnackbar';
import RequestErrorBanner from '../shared/RequestErrorBanner';
import { useRequest } from '../shared/useRequest';
import SettingsRow from './SettingsRow';

/** The owner's Delete account, which erases the business with the user. */
export default function DeleteBusinessScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { name } = useBusiness();
  const { deleteAccount } = useSessionActions();
  const showSnackbar = useSnackbar();
  const form = useForm({
    resolver: zodResolver(buildNameConfirmationSchema(name)),
    defaultValues: { name: '' },
  });

  const deleteRequest = useRequest(async () => {
    await deleteAccount();
    showSnackbar({ message: t('deleteAccount.done') });
  });
  const submitForm = form.handleSubmit(deleteRequest.send);

  const footer = (
    <>
      <RequestErrorBanner error={deleteRequest.error} onRetry={submitForm} />
      <Button
        variant="danger"
        label={t('deleteBusiness.submit')}
        isLoading={deleteRequest.isPending}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen>
      <ScreenHeader title={t('deleteAccount.label')} onBack={navigation.goBack} />
      <FormLayout footer={footer}>
        <Card style={styles.warning}>
          <AppText role="heading" variant="section" color="error">
            {t('deleteBusiness.warningTitle')}
          </AppText>
          <AppText color="textSecondary">{t('deleteBusiness.warning')}</AppText>
        </Card>
        <RowGroup>
          <SettingsRow
            icon="share-outline"
            tone="blue"
            title={t('deleteBusiness.export')}
            subtitle={t('deleteBusiness.exportHint')}
            onPress={() => navigation.navigate('Export')}
          />
        </RowGroup>
        <AppText>{t('deleteBusiness.nameInstruction', { name })}</AppText>
        <FormInput
          control={form.control}
          name="name"
          label={t('business.name')}
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FormLayout>
    </Screen>
  );
}

const styles = StyleSheet.create({
  warning: { gap: spacing.sm },
});
