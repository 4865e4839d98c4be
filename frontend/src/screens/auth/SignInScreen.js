import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button } from '../../components';
import FormInput from '../../components/form/FormInput';
import { spacing } from '../../constants/theme';
import { emailSchema } from '../../domain/validation/emailSchema';
import EmailField from '../shared/EmailField';
import RequestErrorBanner from '../shared/RequestErrorBanner';
import AuthLayout from './AuthLayout';
import { useCodeRequest } from './useCodeRequest';

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const form = useForm({ resolver: zodResolver(emailSchema), defaultValues: { email: '' } });
  const codeRequest = useCodeRequest((email) => navigation.navigate('Code', { email }));
  const submitForm = form.handleSubmit(({ email }) => codeRequest.send(email));

  return (
    <AuthLayout headerSize="half" title="HolaDía" message={t('signIn.tagline')}>
      <View style={styles.heading}>
        <AppText role="heading" variant="figure">
          {t('signIn.title')}
        </AppText>
        <AppText color="textSecondary">{t('signIn.message')}</AppText>
      </View>
      <FormInput
        as={EmailField}
        control={form.control}
        name="email"
        autoComplete="email"
        onSubmitEditing={submitForm}
      />
      <RequestErrorBanner error={codeRequest.error} onRetry={submitForm} />
      <Button label={t('sendCode')} isLoading={codeRequest.isPending} onPress={submitForm} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
});
