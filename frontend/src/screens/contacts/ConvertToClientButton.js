import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { buildConvertToClientEdits } from '../../domain/contactEdits';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';

export default function ConvertToClientButton({ contact }) {
  const { t } = useTranslation('contacts');
  const saveWithFeedback = useSaveWithFeedback();

  function handlePress() {
    const { edits, undoEdits } = buildConvertToClientEdits(contact);
    return saveWithFeedback(edits, { message: t('convert.saved', { name: contact.name }), undoEdits });
  }

  return (
    <Button variant="secondary" icon="swap-horizontal" label={t('convert.action')} onPress={handlePress} />
  );
}
