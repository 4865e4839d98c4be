import { useTranslation } from 'react-i18next';

import { FloatingTabBar } from '../components';
import { useBusiness } from '../hooks/useBusiness';

/** Each item's key is a route name. The raised center button opens the sale form above the tabs. */
export default function MainTabBar({ state, navigation }) {
  const { t } = useTranslation();
  const business = useBusiness();

  const items = [
    { key: 'MyDay', label: t('tabs.myDay'), icon: 'sunny' },
    { key: 'Contacts', label: t('tabs.contacts'), icon: 'people' },
    { key: 'SaleForm', label: t('tabs.sale'), icon: 'add', isRaised: true },
    { key: 'Chat', label: business.assistantName, icon: 'sparkles' },
    { key: 'More', label: t('tabs.more'), icon: 'grid' },
  ];

  function handleSelect(routeName) {
    const tabRoute = state.routes.find(({ name }) => name === routeName);
    if (tabRoute) {
      // useScrollToTop listens for this event.
      navigation.emit({ type: 'tabPress', target: tabRoute.key });
    }
    navigation.navigate(routeName);
  }

  return <FloatingTabBar items={items} activeKey={state.routeNames[state.index]} onSelect={handleSelect} />;
}
