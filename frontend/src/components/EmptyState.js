import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Logo from './Logo';
import TintedBox from './TintedBox';

/**
 * @param {string} [props.icon] An Ionicons name. Without one, the logo is shown.
 * @param {string} [props.tone] One of TONES.
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {{label: string, onPress: Function, icon?: string}} [props.action] Props of the main Button.
 * @param {{label: string, onPress: Function, icon?: string}} [props.secondaryAction] Props of a text Button.
 */
export default function EmptyState({
  icon,
  tone = 'orange',
  title,
  message,
  action,
  secondaryAction,
  style,
}) {
  return (
    <View style={[styles.container, style]}>
      <TintedBox fill={`${tone}Tint`} size={icon ? 96 : 112} borderRadius={radii.pill}>
        {icon ? <Icon name={icon} size={40} color={tone} /> : <Logo size={70} />}
      </TintedBox>
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg },
  title: { alignSelf: 'stretch', marginTop: spacing.xs },
  message: { maxWidth: 296 },
  action: { minWidth: 170, maxWidth: '100%', marginTop: spacing.sm },
});
