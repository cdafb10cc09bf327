import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { io } from 'socket.io-client';
import { v4 as generateUuid } from 'uuid';
import { createHttpClient } from '../api/httpClient';

function createNetworkStatus(apiUrl) {
  // The default probe is a Google host. `configure` drops listeners, so it precedes `subscribe`.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  return {
    // `isInternetReachable` is null until the first probe finishes.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isInternetReachable !== false)),
    refreshStatus: () => NetInfo.refresh(),
  };
}

/** Returns the storage and network services for the server at `apiUrl`. */
export function createCoreServices(apiUrl) {
  return {
    apiUrl,
    httpClient: createHttpClient({ baseURL: apiUrl }),
    openSocket: (token) =>
      io(apiUrl, { auth: { token }, transports: ['websocket'], forceNew: true }),
    networkStatus: createNetworkStatus(apiUrl),
    storage: AsyncStorage,
    generateId: () => generateUuid(),
  };
}
