import NetInfo from '@react-native-community/netinfo';

// The default probe requests a Google address. The app's own requests show
// whether its server is reachable, so no probe is needed.
NetInfo.configure({ reachabilityShouldRun: () => false });

const convertState = state => ({
  isOnline: state.isConnected !== false,
  isWifi: ['wifi', 'ethernet'].includes(state.type),
});

export default {
  getStatus: async () => convertState(await NetInfo.fetch()),
  /** Returns the function that unsubscribes. */
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(convertState(state))),
};
