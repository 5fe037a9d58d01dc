import { connectionListeners, phone } from '../phone';

const state = () => ({
  type: phone.online ? 'wifi' : 'none',
  isConnected: phone.online,
  isInternetReachable: phone.online,
});

export default {
  // Like the real one, it drops all listeners.
  configure: jest.fn(() => connectionListeners.clear()),
  fetch: async () => state(),
  addEventListener(listener) {
    const notify = () => listener(state());
    connectionListeners.add(notify);
    notify();
    return () => connectionListeners.delete(notify);
  },
};
