import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Chip, ChipGroup, Field, TextField } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { listTemplateFields } from '../../domain/messageTemplates';
import { useFormatters } from '../../hooks/useFormatters';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatDraft } from './drafts';

/** A template's text, the placeholders that `reason` offers, and a preview. Other props go to TextField. */
export default function TemplateField({ reason, value, onChange, ...textFieldProps }) {
  const { t } = useTranslation('messages');
  const formatters = useFormatters();
  const styles = useThemedStyles(createStyles);
  const [selection, setSelection] = useState(null);
  const exampleMessage = {
    contact: { name: 'Ana' },
    productName: t('exampleProduct'),
    amount: '20',
    time: '16:30',
  };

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
      <Field label={t('preview')}>
        <View style={styles.bubble}>
          <AppText color="onPrimary">{formatDraft(value, exampleMessage, formatters)}</AppText>
        </View>
      </Field>
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bubble: {
      alignSelf: 'flex-end',
      maxWidth: '88%',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.bubble,
      borderTopRightRadius: spacing.xs,
      backgroundColor: colors.primary,
    },
  });
