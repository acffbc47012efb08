import type { AuditEvent, AuditField, AuditSubject } from '@fleet/domain/audit';

export const admin = {
  unanswered: 'The server did not answer. Check your connection and try again.',
  notYourRole: 'Not for your role',
  noMatch: { title: 'No match', message: 'Check the spelling, or clear the search.' },

  setup: {
    title: 'Set up your city',
    progress: '{{done}} of {{total}} steps done',
    next: 'Next: {{step}}',
    ready: 'Your city is ready for its first shift.',
    openMap: 'Open the map',
    unit: { title: 'Make a unit', hint: 'A city, a district or a depot. It has the time zone.' },
    zone: {
      title: 'Draw a zone',
      hint: 'Or import the city’s file. Vehicles inside a zone belong to its unit.',
    },
    vehicles: { title: 'Register vehicles', hint: 'Scan each sticker, or import a spreadsheet.' },
    telemetry: {
      title: 'Connect your IoT platform',
      hint: 'Have it send signed reports to {{url}}. The first one ticks this off.',
    },
    staff: {
      title: 'Invite your team',
      hint: 'One by one, or from a spreadsheet. Each gets an e-mail.',
    },
  },

  audit: {
    empty: {
      title: 'No changes yet',
      message: 'Changes to staff, units, zones and vehicles are listed here as they are made.',
    },
    when: 'When',
    who: 'Who',
    what: 'What',
    details: 'Details',
    commandLine: 'Command line',
    fact: '{{field}}: {{value}}',
    change: '{{field}}: {{from}} → {{to}}',
    subjects: {
      staff: 'Staff',
      unit: 'Units',
      zone: 'Zones',
      vehicle: 'Vehicles',
      model: 'Models',
    } satisfies Record<AuditSubject, string>,
    subject: {
      staff: '{{name}}',
      unit: 'Unit {{name}}',
      zone: 'Zone {{name}}',
      vehicle: 'Vehicle {{name}}',
      model: 'Model {{name}}',
    } satisfies Record<AuditSubject, string>,
    action: {
      created: '{{subject}} added',
      changed: '{{subject}} changed',
      removed: '{{subject}} removed',
      passkeysReset: 'Passkeys of {{subject}} reset',
    } satisfies Record<AuditEvent['action'], string>,
    field: {
      active: 'Account',
      email: 'E-mail',
      fullRangeKm: 'Full range in km',
      iotDeviceId: 'Device',
      model: 'Model',
      name: 'Name',
      parentUnit: 'Part of',
      qrCode: 'Code',
      role: 'Role',
      shape: 'Shape redrawn',
      timeZone: 'Time zone',
      type: 'Type',
      unit: 'Unit',
      units: 'Units',
    } satisfies Record<AuditField, string>,
  },
} as const;
