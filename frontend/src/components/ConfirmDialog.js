import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';

import { radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';

/**
 * The dialog behind useConfirm. The buttons are stacked, so long labels fit in every language.
 * @param {(isConfirmed: boolean) => void} props.onResolve
 */
export default function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onResolve,
}) {
  const { t } = useTranslation('components');

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Dialog visible onDismiss={() => onResolve(false)} style={styles.dialog}>
      <View role="alertdialog" aria-label={title} style={styles.content}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.texts}>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="textSecondary" align="center">
              {message}
            </AppText>
          ) : null}
        </ScrollView>
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={() => onResolve(true)}
        />
        <Button
          variant="text"
          color="textSecondary"
          label={cancelLabel ?? t('cancel')}
          onPress={() => onResolve(false)}
        />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radii.sheet },
  content: { flexShrink: 1, gap: spacing.xs, paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
  texts: { gap: spacing.sm, paddingBottom: spacing.lg },
});
