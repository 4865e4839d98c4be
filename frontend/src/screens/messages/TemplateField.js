import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText, Chip, ChipGroup, Field, TextField } from '../../components';
import { listTemplateFields } from '../../domain/messageTemplates';
import Bubble from '../shared/Bubble';
import { useTemplatePreview } from './useTemplatePreview';

/** A template's text, the placeholders that `reason` offers, and a preview. Other props go to TextField. */
export default function TemplateField({ reason, value, onChange, ...textFieldProps }) {
  const { t } = useTranslation('messages');
  const formatPreview = useTemplatePreview();
  const [selection, setSelection] = useState(null);

  function insertPlaceholder(placeholder) {
    const { start, end } = selection ?? { start: value.length, end: value.length };
    onChange(value.slice(0, start) + placeholder + value.slice(end));
    setSelection(null);
  }

  return (
    <>
      <TextField
        {...textFieldProps}
        multiline
        label={t('templateLabel')}
        value={value}
        onChange={onChange}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
      />
      <Field label={t('placeholdersLabel')}>
        <ChipGroup label={t('placeholdersLabel')}>
          {listTemplateFields(reason)
            .map((field) => t(`placeholders.${field}`))
            .map((placeholder) => (
              <Chip
                key={placeholder}
                icon="add"
                label={placeholder}
                onPress={() => insertPlaceholder(placeholder)}
              />
            ))}
        </ChipGroup>
      </Field>
      {value.trim() !== '' && (
        <Field label={t('preview')}>
          <Bubble isOwn>
            <AppText color="onPrimary">{formatPreview(value)}</AppText>
          </Bubble>
        </Field>
      )}
    </>
  );
}
