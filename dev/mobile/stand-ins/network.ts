import type { Network } from '@fleet/mobile/src/ports';
import { usePhoneState } from '../phone-state';
import { real } from '../real';

const isCutOff = () => usePhoneState.getState().isCutOff;

class CuttableSocket extends real.network.WebSocket {
  constructor(...address: ConstructorParameters<typeof WebSocket>) {
    super(...address);
    // This is the first listener, so the app never hears that the socket opened.
    this.addEventListener('open', (event) => {
      if (!isCutOff()) return;
      event.stopImmediatePropagation();
      this.close();
    });
  }
}

export const network: Network = {
  serverUrl: real.network.serverUrl,
  WebSocket: CuttableSocket,
  fetch: (url, init) =>
    isCutOff()
      ? Promise.reject(new TypeError('The dev panel has cut the connection.'))
      : real.network.fetch(url, init),
  onChange(listener) {
    const stopWatchingLink = real.network.onChange((isUp) => listener(isUp && !isCutOff()));
    const stopWatchingPanel = usePhoneState.subscribe((now, before) => {
      if (now.isCutOff !== before.isCutOff) listener(!now.isCutOff);
    });
    return () => {
      stopWatchingLink();
      stopWatchingPanel();
    };
  },
};
