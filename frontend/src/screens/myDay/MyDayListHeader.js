import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../components';
import { spacing } from '../../constants/theme';
import { usePreference } from '../../hooks/usePreference';
import NotificationBanner from '../shared/NotificationBanner';
import AgendaSummaryRow from './AgendaSummaryRow';
import FirstSteps from './FirstSteps';

/** The notices and the heading above the cards. Without cards, MyDayEmptyState shows the first steps. */
export default function MyDayListHeader({ cardCount, doneCount, agendaItems }) {
  const { t } = useTranslation('myDay');
  const [hasHiddenFirstSteps, setHasHiddenFirstSteps] = usePreference('hasHiddenFirstSteps');
  const hasCards = cardCount > 0;

  return (
    <View style={styles.container}>
      <NotificationBanner />
      {agendaItems.length > 0 && <AgendaSummaryRow items={agendaItems} />}
      {hasCards && !hasHiddenFirstSteps && (
        <FirstSteps maxStepCount={1} onHide={() => setHasHiddenFirstSteps(true)} />
      )}
      {hasCards && (
        <SectionHeader
          title={t('toContact', { cardCount })}
          detail={doneCount > 0 && t('doneCount', { count: doneCount })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.cardGap, marginBottom: spacing.sm },
});
