import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../device/connectivity';
import { apiUrl } from './apiUrl';

// Left alone, NetInfo would probe a server of Google's.
NetInfo.configure({
  reachabilityUrl: `${apiUrl}/health/live`,
  reachabilityMethod: 'GET',
  reachabilityTest: async response => response.ok,
});

export const connectivity: Connectivity = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected)),
};
