import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { MenuTile, TileRow } from '../../components';
import { useTileSummaries } from './useTileSummaries';

const TILES = [
  { name: 'dashboard', routeName: 'Dashboard', icon: 'stats-chart-outline', tone: 'teal' },
  { name: 'sales', routeName: 'Sales', icon: 'receipt-outline', tone: 'blue' },
  { name: 'products', routeName: 'Products', icon: 'cube-outline', tone: 'amber' },
  { name: 'team', routeName: 'Team', icon: 'git-network-outline', tone: 'violet' },
  { name: 'calendar', routeName: 'Calendar', icon: 'calendar-outline', tone: 'blue' },
  { name: 'consumption', routeName: 'Consumption', icon: 'cafe-outline', tone: 'red' },
];

export default function MoreTiles() {
  const { t } = useTranslation('more');
  const navigation = useNavigation();
  const summaries = useTileSummaries();

  return (
    <TileRow>
      {TILES.map(({ name, routeName, icon, tone }) => (
        <MenuTile
          key={name}
          icon={icon}
          tone={tone}
          title={t(`tiles.${name}`)}
          subtitle={summaries[name]}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </TileRow>
  );
}
