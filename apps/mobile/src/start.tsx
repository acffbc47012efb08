import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { z } from 'zod';
import { DataProvider } from './data/data-provider';
// In a browser, the map's library and its worker start to load now, beside the session and the fonts.
import './map/engine/maplibre';
import type { Ports } from './ports';
import { Account } from './sync/account';
import { sendDutyPositions } from './sync/duty-positions';

const routes = require.context('./app', true, /\.tsx$/);

export function start(ports: Ports): void {
  // Zod would compile its parsers with `eval`, which the page's security policy forbids.
  z.config({ jitless: true });
  const account = new Account(ports);
  sendDutyPositions(ports, account);
  void account.restore();

  function App() {
    return (
      <DataProvider ports={ports} account={account}>
        <ExpoRoot context={routes} />
      </DataProvider>
    );
  }
  registerRootComponent(App);
}
