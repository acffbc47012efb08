import { readdirSync } from 'node:fs';
import { resolve } from 'node:path';
import { realPorts } from '@fleet/mobile/src/adapters/index';
import { DataProvider } from '@fleet/mobile/src/data/data-provider';
import { Account } from '@fleet/mobile/src/sync/account';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import {
  act,
  cleanup,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native/pure';
import { ExpoRoot } from 'expo-router';
import { Dimensions, Platform } from 'react-native';

export const city = JSON.parse(process.env.FLEET_TEST_CITIES)[Platform.OS];

const routesFolder = 'apps/mobile/src/app';
export const routeFiles = readdirSync(routesFolder, { recursive: true, encoding: 'utf8' }).filter(
  (file) => file.endsWith('.tsx'),
);
const modules = new Map(
  routeFiles.map((file) => [`./${file}`, jest.requireActual(resolve(routesFolder, file))]),
);
/** What Metro's `require.context` gives. */
const routes = Object.assign((id) => modules.get(id), { keys: () => [...modules.keys()] });

const display = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: display, screen: display });

let account: Account;
const complaints = [];

/** A real server answers when it likes, which may be between two steps of a test. */
const isAboutAct = (words) => String(words[0]).includes('not wrapped in act');

beforeEach(() => {
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words));
  }
});

afterEach(() => {
  // A browser shows such text. A phone does not.
  if (account) complaints.push(...textOutsideText());
  cleanup();
  account?.close();
  account = undefined;
  expect(complaints.splice(0).filter((words) => !isAboutAct(words))).toEqual([]);
});

/** The whole app on its real adapters, against the real server. */
export async function openApp(location: string, person?: string) {
  const ports = realPorts(city.url);
  await ports.sessionStorage.clear('session');
  account = new Account(ports);
  await (person ? account.signIn(city.tokens[person]) : account.restore());
  render(
    <DataProvider ports={ports} account={account}>
      <ExpoRoot context={routes} location={location} />
    </DataProvider>,
  );
  return account.state.getState().client;
}

export const handTo = (person: string) => act(() => account.signIn(city.tokens[person]));

export const nativeViews = (name: RegExp) =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && name.test(type));

const textOutsideText = () =>
  nativeViews(/^(?!Text)/).flatMap(({ children }) =>
    children.filter((child) => typeof child === 'string'),
  );

const measured = new WeakSet();

/** Jest lays nothing out, so each view that asks is told once that it fills the display. */
function layOut() {
  for (const view of nativeViews(/./)) {
    if (!view.props.onLayout || measured.has(view)) continue;
    measured.add(view);
    const nativeEvent = { layout: { x: 0, y: 0, ...display } };
    act(() => void view.props.onLayout({ nativeEvent, persist: () => undefined }));
  }
}

const wordsShown = () =>
  nativeViews(/^Text$/)
    .map(({ children }) => children.join(''))
    .join(' | ');

export function eventually<Found>(check: () => Found) {
  return waitFor(
    () => {
      layOut();
      return check();
    },
    {
      timeout: 10_000,
      onTimeout: (error) => new Error(`${error.message.slice(0, 200)}\nOn screen: ${wordsShown()}`),
    },
  );
}

export const see = (text: string | RegExp) => eventually(() => screen.getAllByText(text));

export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await eventually(() => screen.getByRole(role, { name, disabled: false })));
}
