import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import { ActionSheet, AppText, Avatar, Field, Icon, IconTile, PressableOpacity } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { PENDING_PHOTO_ID } from '../../domain/validation/photoField';
import { usePhotoSource } from '../../hooks/usePhotoSource';
import { useTheme } from '../../hooks/useTheme';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { usePhotoActions } from './usePhotoActions';

const PREVIEW_SIZE = 76;
const BADGE_SIZE = 34;

function getPhotoState(photoId, source) {
  if (!photoId) {
    return 'empty';
  }
  if (photoId === PENDING_PHOTO_ID) {
    return 'pending';
  }
  return source ? 'available' : 'missing';
}

/**
 * The input of a `photoId`, for FormInput.
 * @param {'contact'|'product'} props.entity
 */
export default function PhotoField({ entity, value, onChange, error, ref }) {
  const { t } = useTranslation('photos');
  const { colors } = useTheme();
  const styles = useThemedStyles(createStyles);
  const source = usePhotoSource(value);
  const actions = usePhotoActions(value, onChange);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const state = getPhotoState(value, source);
  const isPending = state === 'pending';

  function openMenu() {
    Keyboard.dismiss();
    setIsMenuVisible(true);
  }

  return (
    <Field ref={ref} error={error}>
      <PressableOpacity aria-busy={isPending} disabled={isPending} onPress={openMenu} style={styles.row}>
        <View>
          {entity === 'contact' ? (
            <Avatar icon="person-outline" tone="violet" size={PREVIEW_SIZE} source={source} />
          ) : (
            <IconTile icon="cube-outline" tone="amber" size={PREVIEW_SIZE} source={source} />
          )}
          <View style={styles.badge}>
            {isPending ? (
              <ActivityIndicator aria-hidden color={colors.onPrimary} />
            ) : (
              <Icon name="camera" size={16} color="onPrimary" />
            )}
          </View>
        </View>
        <View style={styles.texts}>
          <AppText variant="cardTitle" color="primaryText">
            {t(`states.${state}.label`)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t(`states.${state}.hint`)}
          </AppText>
        </View>
      </PressableOpacity>
      <ActionSheet
        isVisible={isMenuVisible}
        title={t(`titles.${entity}`)}
        actions={actions}
        onClose={() => setIsMenuVisible(false)}
      />
    </Field>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg + spacing.xs },
    badge: {
      position: 'absolute',
      end: -spacing.sm,
      bottom: -spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
      width: BADGE_SIZE,
      height: BADGE_SIZE,
      borderRadius: radii.pill,
      borderWidth: 3,
      borderColor: colors.page,
      backgroundColor: colors.primary,
    },
    texts: { flex: 1, gap: 2 },
  });
