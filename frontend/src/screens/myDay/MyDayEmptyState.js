import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '../../components';
import FirstSteps from './FirstSteps';

export default function MyDayEmptyState({ doneCount, hasAgendaItems }) {
  const { t } = useTranslation('myDay');
  const navigation = useNavigation();

  return (
    <>
      <EmptyState
        title={t(hasAgendaItems ? 'noCardsTitle' : 'emptyTitle')}
        message={doneCount > 0 ? t('allDoneMessage', { count: doneCount }) : t('emptyMessage')}
        action={{
          icon: 'person-add-outline',
          label: t('contacts:add'),
          onPress: () => navigation.navigate('ContactForm'),
        }}
        style={!hasAgendaItems && styles.emptyState}
      />
      <FirstSteps maxStepCount={2} />
    </>
  );
}

const styles = StyleSheet.create({
  emptyState: { paddingTop: 0 },
});
