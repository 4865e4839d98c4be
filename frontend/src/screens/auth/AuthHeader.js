import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText, Icon, IconButton, Logo } from '../../components';
import { radii, spacing } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useThemedStyles';

/**
 * The large header of a sign-in step.
 * @param {string} [props.icon] An Ionicons name. Without one, the logo is shown.
 * @param {boolean} props.isCompact Uses a smaller icon and title.
 * @param {Function} [props.onBack] Shows a back arrow.
 */
export default function AuthHeader({ icon, title, message, isCompact, onBack, style }) {
  const { t } = useTranslation('components');
  const styles = useThemedStyles(createStyles);
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: top + spacing.xl }, style]}>
      <View style={[styles.decoration, styles.topDecoration]} />
      <View style={[styles.decoration, styles.bottomDecoration]} />
      {onBack && (
        <View style={[styles.backButton, { top: top + spacing.xs }]}>
          <IconButton variant="header" icon="arrow-back" label={t('back')} onPress={() => onBack()} />
        </View>
      )}
      {icon ? (
        <View style={[styles.iconCircle, isCompact && styles.compactIconCircle]}>
          <Icon name={icon} size={isCompact ? 36 : 52} color="headerProgress" />
        </View>
      ) : (
        <Logo isOnHeader />
      )}
      <AppText
        role="heading"
        variant={isCompact ? 'figure' : 'display'}
        color="onPrimary"
        align="center"
        style={styles.text}
      >
        {title}
      </AppText>
      <AppText color="onPrimary" align="center" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    header: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      padding: spacing.xl,
      overflow: 'hidden',
      borderBottomLeftRadius: radii.largeHeader,
      borderBottomRightRadius: radii.largeHeader,
      backgroundColor: colors.primary,
      boxShadow: shadows.header,
    },
    decoration: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.headerDecoration },
    topDecoration: { top: -70, right: -90, width: 260, height: 260 },
    bottomDecoration: { bottom: -60, left: -70, width: 180, height: 180 },
    backButton: { position: 'absolute', left: 14 },
    iconCircle: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 112,
      height: 112,
      marginBottom: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: colors.headerTile,
    },
    compactIconCircle: { width: 80, height: 80 },
    text: { alignSelf: 'stretch' },
  });
