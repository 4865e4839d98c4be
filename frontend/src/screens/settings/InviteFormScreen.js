import { useTranslation } from 'react-i18next';

import { IconTile, ListRow, RowGroup } from '../../components';
import FormInput from '../../components/form/FormInput';
import { emailSchema } from '../../domain/validation/emailSchema';
import { useScreenForm } from '../../hooks/useScreenForm';
import EmailField from '../shared/EmailField';
import FormScreen from '../shared/FormScreen';
import RequestErrorBanner from '../shared/RequestErrorBanner';
import { useRequest } from '../shared/useRequest';
import { useMemberActions } from './useMemberActions';

const isEmailError = (error) => ['already_member', 'invalid_email'].includes(error?.code);

export default function InviteFormScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'invite' });
  const { sendInvitation } = useMemberActions();
  const inviteRequest = useRequest(sendInvitation, { onError: handleInviteError });
  const form = useScreenForm({
    schema: emailSchema,
    defaultValues: { email: '' },
    onSubmit: inviteRequest.send,
  });

  function handleInviteError(error) {
    if (isEmailError(error)) {
      form.setError('email', { message: `auth:errors.${error.code}` }, { shouldFocus: true });
    }
  }

  const errorBanner = !isEmailError(inviteRequest.error) && (
    <RequestErrorBanner error={inviteRequest.error} onRetry={form.submitForm} />
  );
  return (
    <FormScreen form={form} title={t('title')} submitLabel={t('submit')} summary={errorBanner}>
      <FormInput
        as={EmailField}
        control={form.control}
        name="email"
        hint={t('emailHint')}
        autoFocus
        autoComplete="off"
        onSubmitEditing={form.submitForm}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="create-outline" tone="teal" />}
          title={t('sharedTitle')}
          subtitle={t('sharedMessage')}
        />
        <ListRow
          leading={<IconTile icon="shield-checkmark-outline" tone="violet" />}
          title={t('ownerTitle')}
          subtitle={t('ownerMessage')}
        />
      </RowGroup>
    </FormScreen>
  );
}
