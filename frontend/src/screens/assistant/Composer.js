import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppTextInput, Field, Icon, IconButton, InputFrame } from '../../components';
import { sizes, spacing } from '../../constants/theme';
import { useBusiness } from '../../hooks/useBusiness';
import { useMessageDraft } from './useMessageDraft';

const ICONS_BY_UNAVAILABLE_REASON = { offline: 'cloud-offline-outline', expired: 'key-outline' };

/**
 * @param {?('offline'|'expired')} props.unavailableReason Disables the input and is shown in it. The typed
 *   text returns once it is null.
 * @param {(text: string) => Promise<boolean>} props.onSend
 */
export default function Composer({ unavailableReason, onSend }) {
  const { t } = useTranslation('assistant');
  const { assistantName } = useBusiness();
  const draft = useMessageDraft(onSend);
  const [isFocused, setIsFocused] = useState(false);
  const isEnabled = unavailableReason === null;
  const label = t(`composer.${unavailableReason ?? 'placeholder'}`, { assistantName });

  return (
    <Field hint={draft.hint} error={draft.error}>
      <View style={styles.row}>
        <InputFrame isFocused={isEnabled && isFocused} hasError={Boolean(draft.error)} style={styles.frame}>
          {!isEnabled && <Icon name={ICONS_BY_UNAVAILABLE_REASON[unavailableReason]} color="placeholder" />}
          <AppTextInput
            multiline
            aria-label={label}
            aria-disabled={!isEnabled}
            placeholder={label}
            editable={isEnabled}
            enterKeyHint="send"
            submitBehavior="blurAndSubmit"
            value={isEnabled ? draft.text : ''}
            onChangeText={draft.setText}
            onSubmitEditing={draft.sendText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </InputFrame>
        {isEnabled && (
          <IconButton
            variant="filled"
            icon="arrow-up"
            label={t('composer.send')}
            isDisabled={!draft.isValid}
            onPress={draft.sendText}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  frame: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, borderRadius: sizes.input / 2 },
  input: {
    flex: 1,
    minHeight: 44,
    maxHeight: 114,
    marginVertical: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
});
