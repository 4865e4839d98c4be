import { StyleSheet } from 'react-native';

import { AppText, Card, Field, Stepper } from '../../components';
import { spacing } from '../../constants/theme';

/** A Stepper on a card, beside its label. Other props go to Stepper. */
export default function StepperCard({ label, hint, error, ...stepperProps }) {
  return (
    <Field hint={hint} error={error}>
      <Card hasError={Boolean(error)} style={styles.card}>
        <AppText variant="cardTitle" style={styles.label}>
          {label}
        </AppText>
        <Stepper {...stepperProps} label={label} isLabelHidden />
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.sm,
  },
  label: { flex: 1 },
});
