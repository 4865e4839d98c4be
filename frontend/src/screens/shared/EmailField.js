import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';

/** A TextField for an email address. */
export default function EmailField(textFieldProps) {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('email')}
      placeholder={t('emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      {...textFieldProps}
    />
  );
}
