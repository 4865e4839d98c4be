import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinDetails } from '../../../utils/text';

const TILE_PROPS_BY_KIND = {
  call: { icon: 'call-outline', tone: 'amber' },
  message: { icon: 'chatbubble-outline', tone: 'amber' },
  visit: { icon: 'home-outline', tone: 'amber' },
  note: { icon: 'document-text-outline', tone: 'gray' },
};

export default function InteractionRow({ record: interaction, date }) {
  const { t } = useTranslation('contacts');
  const { formatShortDate } = useFormatters();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile {...TILE_PROPS_BY_KIND[interaction.kind]} />}
      title={t(`interaction.kinds.${interaction.kind}`)}
      subtitle={joinDetails([formatShortDate(date), interaction.text])}
      onPress={() => navigation.navigate('InteractionForm', { id: interaction.id })}
    />
  );
}
