import { toast } from '@fleet/mobile/src/ui/toast';
import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native/pure';
import { CameraView } from 'expo-camera';
import { File } from 'expo-file-system';
import { router } from 'expo-router';
import { AccessibilityInfo, Alert, DeviceEventEmitter, Linking, Platform } from 'react-native';
import { city, eventually, handTo, nativeViews, openApp, press, see } from './support/app';
import { cachedFile } from './support/cached-file';
import { comeToFront, native } from './support/device';

const { vehicles: vehicleId, batches: batchId } = city.ids;

function nativeView(name: RegExp, isIt = (props) => Boolean(props)) {
  return eventually(() => {
    const view = nativeViews(name).findLast(({ props }) => isIt(props));
    if (!view) throw new Error(`There is no such ${name.source}.`);
    return view;
  });
}

/** Delivers an event to each native view on the way up, and names those that took it. */
async function bubble(from, handler: string, nativeEvent) {
  const reached = [];
  let view = from;
  const event = { nativeEvent, stopPropagation: () => (view = undefined) };
  await act(async () => {
    for (; view; view = view?.parent) {
      if (typeof view.type !== 'string' || !view.props[handler]) continue;
      reached.push(view.type);
      view.props[handler](event);
    }
  });
  return reached;
}

const tap = { lngLat: [28.976, 41.012], point: [200, 400] };
const featuresUnderFinger = native.MLRNMapViewModule.queryRenderedFeaturesWithBounds;

test('a pin is drawn from a bitmap, and opens a summary that Android’s Back closes', async () => {
  await openApp('/', 'omar');
  const pins = await nativeView(/GeoJSON/, ({ id, data }) => id === 'pins' && /Point/.test(data));
  const pin = JSON.parse(pins.props.data).features.find((each) => each.properties.id === vehicleId);
  const { images } = (await nativeView(/Images/)).props;
  expect(images[pin.properties.image]).toMatchObject({ scale: 3 });
  expect(native.RNSVGSvgViewModule.toDataURL.mock.lastCall[1].width).toBeGreaterThan(0);

  featuresUnderFinger.mockImplementation(async (_map, _box, [id]) => (id === 'pins' ? [pin] : []));
  await bubble(await nativeView(/MapView/), 'onPress', tap);
  await see('V1');

  if (Platform.OS === 'android') act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await press('Close');
  await eventually(() => expect(screen.queryByText('V1')).toBeNull());
});

test('a press on a stop of a route is not also a press on the map', async () => {
  await openApp(`/route?batch=${batchId}`, 'omar');
  await press('Navigate');
  expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('41.012000,28.976000'));

  const marker = await nativeView(/Marker|PointAnnotation/);
  expect(await bubble(marker, 'onPress', tap)).toEqual([marker.type]);
  await nativeView(/Modal/);
});

test('a refused camera leads to Settings, and scans once it is allowed there', async () => {
  const { getCameraPermissionsAsync, requestCameraPermissionsAsync } = native.ExpoCamera;
  getCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openApp('/scan?mode=bulk', 'omar');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();

  comeToFront();
  await press(/torch/i);
  const camera = await nativeView(/ExpoCamera/, ({ enableTorch }) => enableTorch);
  await bubble(camera, 'onBarcodeScanned', { type: 'qr', data: 'v2' });
  await see('V2');
  expect(native.ExpoHaptics.impactAsync.mock.calls).toEqual([['heavy']]);
});

test('a photo travels from the shutter to the server, and leaving first asks', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const compressed = cachedFile(0);
  compressed.write(Uint8Array.from(city.jpeg));
  native.Compressor.image_compress.mockResolvedValueOnce(compressed.uri);
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(cachedFile(3_000_000));
  const { api } = await openApp(`/vehicles/${vehicleId}`, 'pia');

  await press('Report issue');
  await press('Tyre', 'radio');
  await press('Low', 'radio');
  await press('Add photo');
  await bubble(await nativeView(/ExpoCamera/), 'onCameraReady', {});
  await press('Take photo');
  await press('Done');

  await press('Back');
  const [keepEditing] = alert.mock.lastCall[2];
  expect(keepEditing.style).toBe('cancel');
  keepEditing.onPress();

  await press('Save report');
  await eventually(async () => {
    const { items } = await api.reports.list.query({});
    expect(items[0]).toMatchObject({ category: 'tyre', photoIds: [expect.any(String)] });
  });
});

test('a vehicle’s other tabs draw, and its sheet asks aloud for a note', async () => {
  const { api } = await openApp(`/vehicles/${vehicleId}`, 'lead');
  await press(/History/i, 'radio');
  await see(/Tap the line/);

  await press('Change status');
  await press('Out of service', 'radio');
  await press('Save status');
  await see('Note required');
  // Android reads the live region itself.
  const spoken = AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.flat();
  expect(spoken.includes('Note required')).toBe(Platform.OS === 'ios');
  fireEvent.changeText(screen.getByLabelText(/Note/), 'Bent stem');
  await press('Save status');
  await press('Timeline', 'radio');
  await see(/Bent stem/);
  await eventually(async () =>
    expect(await api.vehicles.get.query({ id: vehicleId })).toMatchObject({
      status: 'out_of_service',
    }),
  );
});

test('a double tap takes one step of a task', async () => {
  const { queue } = await openApp('/tasks?view=unit', 'pia');
  const accept = await eventually(() => screen.getByRole('button', { name: 'Accept: Inspect V3' }));
  fireEvent.press(accept);
  fireEvent.press(screen.getByRole('button', { name: 'Start: Inspect V3' }));
  expect(queue.state.getState().unsent).toMatchObject([{ body: { status: 'accepted' } }]);
  await eventually(() => expect(queue.state.getState().unsent).toEqual([]));
});

test('a slow save is sent once, and does not move someone who has left its screen', async () => {
  const { ports } = await openApp('/batches', 'lead');
  const answers = [];
  ports.network.fetch = (url, init) =>
    url.includes('tasks.create') ? new Promise((answer) => answers.push(answer)) : fetch(url, init);
  await see('New batch');
  act(() => router.push(`/tasks/new?vehicle=${vehicleId}`));
  const create = await eventually(() => screen.getByRole('button', { name: 'Create task' }));
  fireEvent.press(create);
  fireEvent.press(create);
  await eventually(() => expect(answers).not.toEqual([]));

  act(() => router.back());
  act(() => router.push('/queue'));
  const told = jest.spyOn(toast, 'done');
  answers[0](Response.json({ result: { data: {} } }));
  await eventually(() => expect(told).toHaveBeenCalled());
  await see('Everything is sent');
  expect(answers).toHaveLength(1);
});

test('Back in a sheet’s second question returns to its first', async () => {
  await openApp('/tasks', 'lead');
  fireEvent.press((await see('Charge V1'))[0]);
  await press('Due time');
  await see('Tomorrow');
  await bubble(await nativeView(/Modal/), 'onRequestClose', {});
  await see('Reassign');
});

test('typing a code at registration leads to its field, not to a second sheet', async () => {
  await openApp('/admin/vehicles/new', 'admin');
  fireEvent.press((await eventually(() => screen.getAllByRole('button', { name: /^Scan/ })))[0]);
  await press('Type a code');
  expect(nativeViews(/Modal/)).toHaveLength(0);
});

test('an export leaves the phone with its person', async () => {
  await openApp('/files', 'omar');
  await press(/Export vehicles/i);
  const { shareAsync } = native.ExpoSharing;
  await eventually(() => expect(shareAsync).toHaveBeenCalled());
  const exported = () => new File(shareAsync.mock.lastCall[0]);
  expect(exported().exists).toBe(true);

  await handTo('pia');
  expect(exported().exists).toBe(false);
});

test('an error too long for the phone’s toast is shown whole, in one alert at a time', () => {
  const alert = jest.spyOn(Alert, 'alert');
  const systemToast = Platform.select({
    ios: native.Burnt.toastAsync,
    android: native.ToastAndroid.showWithGravityAndOffset,
  });
  const long = 'This vehicle has an open high-severity report. Resolve it first.';
  toast.error('Not a fleet vehicle');
  toast.error(long);
  expect(systemToast).toHaveBeenCalledTimes(1);

  toast.error(`V2: ${long}`);
  expect(systemToast).toHaveBeenCalledTimes(2);
  alert.mock.lastCall[2][0].onPress();
  toast.error(`V3: ${long}`);
  expect(alert.mock.calls.map(([, message]) => message)).toEqual([long, `V3: ${long}`]);
});
