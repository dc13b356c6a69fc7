import NetInfo from '@react-native-community/netinfo';

// NetInfo would probe a Google address. The server may be on a network with no internet, so any
// network counts as online, and the sync itself finds out whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

let online = true;
const listeners = new Set<(online: boolean) => void>();

NetInfo.addEventListener(({ isConnected }) => {
  if (online === (isConnected !== false)) return;
  online = !online;
  listeners.forEach((listener) => listener(online));
});

export const connectivity = {
  isOnline: () => online,
  onChange(listener: (online: boolean) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
