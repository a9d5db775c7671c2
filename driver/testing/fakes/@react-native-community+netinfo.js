// Like the library, it tells each new listener the present state.
export const network = { configuration: {}, listeners: new Set() };

export default {
  configure: (configuration) => void (network.configuration = configuration),
  addEventListener(listener) {
    network.listeners.add(listener);
    listener({ type: 'cellular', isConnected: true });
    return () => network.listeners.delete(listener);
  },
};
