const listeners = new Set();

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export function emitNetworkState(state) {
  listeners.forEach((listener) => listener(state));
}
