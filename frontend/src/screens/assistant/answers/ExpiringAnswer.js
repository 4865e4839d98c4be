import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { listInventory } from '../../../domain/inventory';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import AnswerCard from './AnswerCard';
import StockRow from './StockRow';

export default function ExpiringAnswer() {
  const { t } = useTranslation('inventory');
  const navigation = useNavigation();
  const stocks = listInventory(useRecords(), useToday(), { filter: 'expiring' });

  return (
    <AnswerCard
      icon="time-outline"
      tone="amber"
      overline={t('filters.expiring')}
      title={
        stocks.length > 0
          ? t('assistant:answers.expiringCount', { count: stocks.length })
          : t('empty.expiring.title')
      }
      items={stocks}
      renderItem={(stock) => <StockRow key={stock.product.id} stock={stock} title={stock.product.name} />}
      onOpen={() => navigation.navigate('Products', { filter: 'expiring' })}
    />
  );
}
