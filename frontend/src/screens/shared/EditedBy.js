import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { preventLineBreaks } from '../../utils/text';

/** The closing line of a record's screen: who last edited `record`, and when. */
export default function EditedBy({ record }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  // A business has no editor until its first sync.
  if (!record.editedBy) {
    return null;
  }
  const dateTime = preventLineBreaks(formatDateTime(record.editedAt));
  return (
    <AppText variant="caption" color="textSecondary" align="center" style={styles.text}>
      {t('editedBy', { email: record.editedBy, dateTime })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingVertical: spacing.md },
});
