import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, Button, Card } from '../../components';
import { spacing } from '../../constants/theme';
import { sumTeamPoints } from '../../domain/team';
import { useFormatters } from '../../hooks/useFormatters';

/** The total points and the size of `team`, beside the button that enters the points of `month`. */
export default function TeamSummary({ team, month }) {
  const { t } = useTranslation('team');
  const { formatNumber } = useFormatters();
  const navigation = useNavigation();

  return (
    <Card style={styles.card}>
      <View accessible style={styles.figures}>
        <AppText variant="figure">{formatNumber(sumTeamPoints(team))}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('summary.caption', { count: team.length })}
        </AppText>
      </View>
      <Button
        label={t('summary.enterPoints')}
        onPress={() => navigation.navigate('TeamPoints', { month })}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  // The figures take the free width of a shared line. A button that wraps fills its own line.
  figures: { flexGrow: 100 },
  button: { flexGrow: 1 },
});
