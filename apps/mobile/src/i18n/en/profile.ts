export const profile = {
  role: 'Role',
  units: 'Units',
  allUnits: 'All units',
  noUnits: 'None yet. Ask an administrator to add you to one.',
  unitCount_one: '{{count}} unit',
  unitCount_other: '{{count}} units',
  language: { title: 'Language', device: 'Automatic' },
  passkeys: {
    title: 'Passkeys',
    unnamed: 'Passkey',
    none: 'You have no passkey. Add one to sign in on this device without a code.',
    addedOn: 'Added {{date}}',
    lastUsed: 'last used {{ago}}',
    add: 'Add a passkey',
    added: 'Passkey added',
    remove: 'Remove {{name}}',
    removeQuestion: 'Remove this passkey?',
    removeMessage:
      '{{name}} stops working, and other devices that signed in with it are signed out.',
    removeLastMessage: 'It is your only one. You will need an e-mailed code to sign in again.',
  },
  signOut: {
    action: 'Sign out',
    question: 'Sign out?',
    message: 'You go off duty, and the fleet’s data is removed from this device.',
    unsent_one:
      '{{count}} piece of work has not been sent. It waits on this device until you sign in here again.',
    unsent_other:
      '{{count}} pieces of work have not been sent. They wait on this device until you sign in here again.',
    onlyHere: 'Signed out. The server is told when the signal returns',
  },
} as const;
