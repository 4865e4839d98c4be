import { useEffect, useEffectEvent, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '../constants/theme';
import { useFeedback } from '../hooks/useFeedback';
import { useSheetGesture } from '../hooks/useSheetGesture';
import { useThemedStyles } from '../hooks/useThemedStyles';
import AppText from './AppText';
import FeedbackHost from './FeedbackHost';
import IconButton from './IconButton';

/** The content of a Sheet's modal window. See Sheet for the props. */
export default function SheetPanel({ title, subtitle, footer, isFullHeight, onClose, onClosed, children }) {
  const { t } = useTranslation('components');
  const styles = useThemedStyles(createStyles);
  const { top, bottom } = useSafeAreaInsets();
  const { slideStyle, panGesture } = useSheetGesture(onClose);

  const hostId = useId();
  const registerHost = useFeedback((state) => state.registerHost);
  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  // Modal unmounts its content after the native dismissal on both platforms; its onDismiss is iOS-only.
  const handleUnmount = useEffectEvent(() => onClosed?.());
  useEffect(() => () => handleUnmount(), []);

  return (
    <>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.container, { paddingTop: top + spacing.sm }]}
      >
        <Animated.View
          style={[
            styles.panel,
            isFullHeight && styles.fullHeight,
            { paddingBottom: bottom + spacing.md },
            slideStyle,
          ]}
        >
          <GestureDetector gesture={panGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.titleBar}>
                <View style={styles.titles}>
                  {title ? (
                    <AppText role="heading" variant="title" numberOfLines={2}>
                      {title}
                    </AppText>
                  ) : null}
                  {subtitle ? (
                    <AppText variant="label" color="textSecondary">
                      {subtitle}
                    </AppText>
                  ) : null}
                </View>
                <IconButton icon="close" label={t('close')} onPress={() => onClose()} />
              </View>
            </View>
          </GestureDetector>
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <FeedbackHost hostId={hostId} />
    </>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    fullHeight: { flexGrow: 1 },
    handle: {
      alignSelf: 'center',
      width: 40,
      height: 4,
      marginTop: spacing.sm,
      borderRadius: radii.pill,
      backgroundColor: colors.divider,
    },
    titleBar: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingStart: spacing.gutter,
      paddingEnd: spacing.xs,
      paddingVertical: spacing.xs,
    },
    titles: { flex: 1, gap: 2, paddingVertical: spacing.sm },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  });
