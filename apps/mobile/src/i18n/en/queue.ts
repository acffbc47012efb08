export const queue = {
  offline: 'Offline – last updated {{time}}',
  unsentCount: '{{count}} unsent',
  attentionCount_one: '{{count}} needs attention',
  attentionCount_other: '{{count}} need attention',
  sending: 'Sending your work',
  refused: 'Some work was not accepted',

  unsent: 'Waiting to send',
  needsAttention: 'Needs attention',
  offlineHint:
    'Your work is saved on this device. It is sent in order as soon as you have a signal.',
  empty: {
    title: 'Everything is sent',
    message: 'Work that you do without a signal waits here until it reaches the server.',
  },
  unknownVehicle: 'A vehicle outside your zones',
  doneAgo: '{{what}} · {{ago}}',
  tries_one: 'Tried {{count}} time',
  tries_other: 'Tried {{count}} times',
  wasSetAside: 'You set this aside, so it is not being sent.',
  sendNow: 'Send now',
  setAside: 'Set aside',
  resend: 'Resend',
  dismiss: 'Dismiss',
  confirmDismiss: {
    title: 'Dismiss this work?',
    message: 'It is deleted from this device, with any photos, and will not be sent.',
  },
  work: {
    status: 'Status: {{status}}',
    report: 'Report: {{category}}',
    itemDone: 'Batch item done',
    itemSkipped: 'Batch item skipped',
    task: { accepted: 'Task accepted', in_progress: 'Task started', done: 'Task completed' },
  },
} as const;
