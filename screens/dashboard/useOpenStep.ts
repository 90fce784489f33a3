import { useNavigation } from '@react-navigation/native';
import type { Period } from '@chulgo/domain';

/** For each step of the funnel, a way to open the list behind it. */
export function useOpenStep(period: Period) {
  const navigation = useNavigation();
  return {
    // Past requests can't be read, so this opens the feed, whatever was left open in its tab.
    requestsSeen: () =>
      navigation.navigate('DealerTabs', {
        screen: 'RequestsTab',
        params: { screen: 'RequestList', pop: true },
      }),
    bids: () => navigation.navigate('MyBids', { period }),
    selected: () => navigation.navigate('DealList', { wonIn: period }),
    delivered: () => navigation.navigate('DealList', { deliveredIn: period }),
  };
}
