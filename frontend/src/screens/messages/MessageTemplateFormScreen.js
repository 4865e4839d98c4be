import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import FormInput from '../../components/form/FormInput';
import { buildTemplateEdits, findTemplate } from '../../domain/messageTemplates';
import { buildMessageTemplateSchema } from '../../domain/validation/messageTemplateSchema';
import { useRecords } from '../../hooks/useRecords';
import { useSaveWithFeedback } from '../../hooks/useSaveWithFeedback';
import { useScreenForm } from '../../hooks/useScreenForm';
import { useServices } from '../../hooks/useServices';
import EditedBy from '../shared/EditedBy';
import FormScreen from '../shared/FormScreen';
import { getDefaultTemplateText, getTemplateText } from '../shared/messageDrafts';
import TemplateField from './TemplateField';

/** Route params: `reason`, one of MESSAGE_REASONS. */
export default function MessageTemplateFormScreen({ route }) {
  const { t } = useTranslation('messages');
  const { generateId } = useServices();
  const records = useRecords();
  const saveWithFeedback = useSaveWithFeedback();
  const { reason } = route.params;
  const template = findTemplate(records, reason);
  const defaultText = getDefaultTemplateText(reason, t);

  // The default is not stored, so that it keeps following each phone's language.
  function saveTemplate({ text }) {
    const edits = buildTemplateEdits(records, {
      id: generateId(),
      reason,
      text: text === defaultText ? null : text,
    });
    return saveWithFeedback(edits, { message: t('saved') });
  }

  const form = useScreenForm({
    schema: buildMessageTemplateSchema(reason),
    defaultValues: { text: getTemplateText(records, reason, t) },
    onSubmit: saveTemplate,
  });
  const isCustomText = useWatch({ control: form.control, name: 'text' }) !== defaultText;

  return (
    <FormScreen form={form} title={t(`myDay:reasons.${reason}`)} submitLabel={t('save')}>
      <FormInput as={TemplateField} control={form.control} name="text" reason={reason} />
      {isCustomText && (
        <Button
          variant="text"
          icon="refresh-outline"
          label={t('restoreDefault')}
          onPress={() => form.setValue('text', defaultText, { shouldDirty: true, shouldValidate: true })}
        />
      )}
      {template && <EditedBy record={template} />}
    </FormScreen>
  );
}
