import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { radii, spacing } from '../constants/theme';
import { useThemedStyles } from '../hooks/useThemedStyles';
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
  const styles = useThemedStyles(createStyles);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Modal
      visible
      overlayAccessibilityLabel={t('close')}
      onDismiss={() => onResolve(false)}
      contentContainerStyle={styles.dialog}
    >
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
    </Modal>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    dialog: {
      maxHeight: '90%',
      marginHorizontal: spacing.xl,
      borderRadius: radii.sheet,
      backgroundColor: colors.dialog,
    },
    content: { flexShrink: 1, gap: spacing.xs, padding: spacing.xl, paddingBottom: spacing.md },
    texts: { gap: spacing.sm, paddingBottom: spacing.lg },
  });
