export const registry = {
  tab: { vehicles: 'Vehicles', devices: 'New devices', models: 'Models' },
  register: 'Register vehicle',
  registered: '{{code}} registered',
  search: 'Search by code, device or model',
  empty: {
    title: 'No vehicles yet',
    message: 'Register one by scanning its sticker and giving the id of its IoT device.',
  },
  code: 'Code',
  codeHint: 'On the vehicle’s sticker.',
  scanCode: 'Scan the sticker',
  device: 'Device id',
  deviceHint: 'Exactly as your IoT platform reports it.',
  scanDevice: 'Scan the device’s label',
  type: 'Type',
  model: 'Model',
  unit: 'Unit',
  homeUnit: 'Home unit',
  noHomeUnitHint: 'Only administrators see it until it reports from a zone.',
  lastReport: 'Last report',
  replaceHint:
    'To replace the sticker or the device, enter the new one. The vehicle keeps its history.',
  saved: 'Vehicle saved',
  retire: {
    action: 'Retire vehicle',
    question: 'Retire {{code}}?',
    message:
      'It leaves the map for good, and its open tasks are cancelled. Its code and device can be used again.',
    done: '{{code}} retired',
  },
  devices: {
    about: 'These devices report, but belong to no vehicle. Open one to register it.',
    firstHeard: 'First heard',
    empty: {
      title: 'No unknown devices',
      message: 'A device that reports before its vehicle is registered is listed here.',
    },
  },
  models: {
    fullRange: 'Range on a full battery',
    field: 'Range on a full battery, in km',
    hint: 'A vehicle’s range is this, times its battery level.',
    saved: 'Range saved',
    empty: { title: 'No models yet', message: 'A model is added with its first vehicle.' },
  },
} as const;
