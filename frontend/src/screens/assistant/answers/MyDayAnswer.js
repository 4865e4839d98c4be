import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getMyDay } from '../../../domain/myDay';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { REASON_STYLES } from '../../shared/reasonStyles';
import AnswerCard from './AnswerCard';
import ContactAnswerRow from './ContactAnswerRow';

export default function MyDayAnswer() {
  const { t } = useTranslation('myDay');
  const navigation = useNavigation();
  const { rows, cardCount } = getMyDay(useRecords(), useToday());

  return (
    <AnswerCard
      icon="sunny-outline"
      tone="orange"
      overline={t('common:tabs.myDay')}
      title={t(cardCount > 0 ? 'toContact' : 'emptyTitle', { cardCount })}
      items={rows.filter((row) => row.type === 'card')}
      itemCount={cardCount}
      renderItem={({ contact, reason }) => (
        <ContactAnswerRow
          key={contact.id}
          contact={contact}
          subtitle={t(`reasons.${reason}`)}
          subtitleColor={REASON_STYLES[reason].tone}
        />
      )}
      onOpen={() => navigation.navigate('MyDay')}
    />
  );
}
