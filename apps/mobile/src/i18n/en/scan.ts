import type { CommandKind, CommandState } from '@fleet/domain/command';

export const scan = {
  mode: { label: 'Scan mode', single: 'Single', bulk: 'Bulk' },
  aim: 'Point at the QR code',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  typed: {
    open: 'Type a code',
    label: 'Vehicle code',
    hint: 'It is printed beside the QR code.',
    submit: 'Use this code',
  },
  camera: {
    denied: 'Camera access is off',
    scan: 'Scanning QR codes needs the camera.',
    photo: 'A report needs photos from the camera.',
    allowOnPhone: 'Allow it in your phone’s settings.',
    allowInBrowser: 'Allow it in this site’s settings, beside the address bar.',
    broken: 'The camera did not start',
    brokenHint: 'Close any other app that is using it, or type the code.',
  },
  list: {
    label: 'Scanned vehicles',
    count_one: '{{count}} vehicle',
    count_other: '{{count}} vehicles',
    running: '{{total}} scanned · {{code}}',
    more: 'Scan more',
    empty: 'Scan one after another',
    emptyHint: 'Each vehicle joins the list with a tick. Then choose a command for all of them.',
    duplicate: '{{code}} is already in the list',
    remove: 'Remove {{code}}',
    clearTitle: 'Clear the list?',
    clearMessage: 'The vehicles themselves stay as they are.',
  },
  bar: { addToBatch: 'Add to batch', markCollected: 'Mark collected' },
  queue: {
    offer: 'You can save this as a status change for each vehicle, sent once you have a signal.',
    accept: 'Queue instead',
  },
  command: {
    lock: 'Lock',
    unlock: 'Unlock',
    alarm: 'Alarm',
    set_status: 'Set status',
  } satisfies Record<CommandKind, string>,
  state: {
    sent: 'Sent',
    confirmed: 'Confirmed',
    failed: 'Failed',
  } satisfies Record<CommandState, string>,
  run: {
    tally: {
      sent: '{{total}} waiting',
      confirmed: '{{total}} confirmed',
      failed: '{{total}} failed',
    } satisfies Record<CommandState, string>,
    ask: {
      unlock_one: 'Unlock {{code}}?',
      unlock_other: 'Unlock {{count}} vehicles?',
      alarm_one: 'Sound the alarm on {{code}}?',
      alarm_other: 'Sound the alarm on {{count}} vehicles?',
    },
    warning: {
      unlock: 'Anyone can ride an unlocked vehicle away.',
      alarm: 'It is loud, and people nearby may be asleep.',
    },
    sending: 'Sending',
    ofOne: '{{command}}: {{state}}',
    retry: 'Retry',
  },
} as const;
