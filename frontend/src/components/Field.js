import { StyleSheet, View } from 'react-native';

import { useScrollOnFocus } from '../hooks/useScrollOnFocus';
import AppText from './AppText';

/**
 * The layout of every input: `label` above the control in `children`, and `error` or `hint` below it.
 * @param {boolean} [props.isLabelHidden] The control still uses `label` as its accessible name.
 * @param {Ref} [props.ref] See useScrollOnFocus.
 */
export default function Field({ label, isLabelHidden = false, error, hint, style, children, ref }) {
  const viewRef = useScrollOnFocus(ref);

  return (
    <View ref={viewRef} style={[styles.field, style]}>
      {label && !isLabelHidden ? <AppText variant="labelStrong">{label}</AppText> : null}
      {children}
      {error ? (
        <AppText role="alert" aria-live="polite" variant="captionStrong" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
});
