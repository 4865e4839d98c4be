import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Card, IconTile, ListRow } from '../../components';

/** The open agenda `items` that have no card of their own. */
export default function AgendaSummaryRow({ items }) {
  const { t } = useTranslation('myDay');
  const navigation = useNavigation();

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="notifications-outline" tone="violet" />}
        title={t('agendaItemCount', { count: items.length })}
        chevron="forward"
        onPress={() => navigation.navigate('Calendar')}
      >
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {items.map((item) => item.title).join(', ')}
        </AppText>
      </ListRow>
    </Card>
  );
}
