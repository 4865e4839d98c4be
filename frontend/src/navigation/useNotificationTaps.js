import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../hooks/useServices';

/** Returns the arguments of `navigate` for a NotificationTarget. */
function getNavigateArguments(target) {
  switch (target.type) {
    case 'contact':
      return ['ContactDetail', { id: target.contactId }];
    case 'product':
      return ['ProductDetail', { id: target.productId }];
    case 'expiringProducts':
      return ['Products', { filter: 'expiring' }];
    case 'consumption':
      return ['Consumption'];
    case 'calendar':
      return ['Calendar', { date: target.date }];
    default:
      return ['Main', { screen: 'MyDay' }, { pop: true }];
  }
}

/** Opens the screen of a tapped notification, including the one that launched the app. */
export function useNotificationTaps() {
  const { push } = useServices();
  const navigation = useNavigation();

  useEffect(
    () => push.subscribeToTaps((target) => navigation.navigate(...getNavigateArguments(target))),
    [navigation, push],
  );
}
