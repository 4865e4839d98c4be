import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, Field, ListRow } from '../../../components';
import { spacing } from '../../../constants/theme';
import ActionIcon from './ActionIcon';

/**
 * A heading row, the fields in `children`, and Confirm, Edit and Discard. Other props go to the ListRow.
 * @param {object} props.proposal The result of useProposal.
 */
export default function ProposalCard({ proposal, children, ...headingProps }) {
  const { t } = useTranslation('assistant');

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<ActionIcon type={proposal.action.type} />}
        style={styles.heading}
        {...headingProps}
      />
      <View style={styles.body}>
        {children}
        {proposal.hasErrors && <Field error={t('sales:form.notSaved')} style={styles.error} />}
        <Button label={t('action.confirm')} onPress={proposal.confirmAction} style={styles.confirm} />
        <View style={styles.secondaryActions}>
          <Button
            variant="text"
            label={t('common:edit')}
            onPress={proposal.editAction}
            style={styles.secondaryAction}
          />
          <Button
            variant="text"
            color="textSecondary"
            label={t('action.discard')}
            onPress={proposal.discardAction}
            style={styles.secondaryAction}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14, paddingBottom: 6 },
  body: { paddingHorizontal: spacing.lg, paddingBottom: 2 },
  error: { marginTop: spacing.sm },
  confirm: { marginTop: spacing.sm },
  secondaryActions: { flexDirection: 'row' },
  secondaryAction: { flex: 1 },
});
