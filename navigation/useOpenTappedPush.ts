import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { messageHandled, selectOpenedMessage } from '../store/push';

export function useOpenTappedPush(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const message = useAppSelector(selectOpenedMessage);

  useEffect(() => {
    if (!message) {
      return;
    }
    const { dealId, requestId } = message;
    // `initial: false` keeps the tab's list underneath, for the back button.
    navigation.navigate(
      'DealerTabs',
      dealId
        ? {
            screen: 'CustomersTab',
            params: {
              screen: 'DealDetail',
              params: { dealId },
              initial: false,
            },
          }
        : {
            screen: 'RequestsTab',
            params: {
              screen: 'RequestDetail',
              params: { requestId },
              initial: false,
            },
          },
    );
    dispatch(messageHandled());
  }, [dispatch, message, navigation]);
}
