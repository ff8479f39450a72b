import NetInfo from '@react-native-community/netinfo';

// Left alone it polls a Google address. Our own calls tell whether our server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  subscribe: listener =>
    // Null means that the phone does not know yet.
    NetInfo.addEventListener(({ isConnected }) =>
      listener(isConnected !== false),
    ),
  openSocket: url => new WebSocket(url),
};
