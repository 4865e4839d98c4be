import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormLayout, HeaderTitle, Logo, RowGroup, Screen, ScreenHeader } from '../../components';
import { buildNewBusinessSchema } from '../../domain/validation/businessSchemas';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useSessionActions } from '../../hooks/useSessionActions';
import { findRegionCurrency, resolveCountryCode } from '../../utils/regionData';
import BusinessFields from '../settings/BusinessFields';
import SignOutRow from '../settings/SignOutRow';
import RequestErrorBanner from '../shared/RequestErrorBanner';
import { useRequest } from '../shared/useRequest';
import InvitationCheckRow from './InvitationCheckRow';

export default function CreateBusinessScreen() {
  const { t } = useTranslation('auth');
  const { localeTag } = useFormatters();
  const { localization } = useServices();
  const { createBusiness } = useSessionActions();
  const createRequest = useRequest(createBusiness);
  const countryCode = resolveCountryCode(localization.getRegionCode());
  const form = useForm({
    resolver: zodResolver(buildNewBusinessSchema(localeTag)),
    defaultValues: { name: '', currency: findRegionCurrency(countryCode), pointsGoal: '' },
  });

  const submitForm = form.handleSubmit((fields) =>
    createRequest.send({ ...fields, countryCode, timeZone: localization.getTimeZone() ?? undefined }),
  );

  const footer = (
    <>
      <RequestErrorBanner error={createRequest.error} onRetry={submitForm} />
      <Button label={t('createBusiness.submit')} isLoading={createRequest.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Screen>
      <ScreenHeader
        titleContent={
          <HeaderTitle
            leading={<Logo size={56} isOnHeader />}
            title={t('createBusiness.title')}
            subtitle={t('createBusiness.subtitle')}
          />
        }
      />
      <FormLayout footer={footer}>
        <BusinessFields form={form} />
        <RowGroup>
          <InvitationCheckRow />
          <SignOutRow />
        </RowGroup>
      </FormLayout>
    </Screen>
  );
}
