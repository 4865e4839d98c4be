import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useConvertToClient } from '../shared/useConvertToClient';

export default function ConvertToClientButton({ contact }) {
  const { t } = useTranslation('contacts');
  const convertToClient = useConvertToClient();

  return (
    <Button
      variant="secondary"
      icon="swap-horizontal"
      label={t('convert.action')}
      onPress={() => convertToClient(contact)}
    />
  );
}
