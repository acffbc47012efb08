export const duty = {
  onDuty: 'On duty',
  hint: {
    off: 'Your position is not shared. On duty, your team leads see it on the map.',
    inBackground: 'Your team leads see where you are, also while the app is closed.',
    whileOpen: 'Your team leads see where you are while this page is open.',
    elsewhere: 'Your position is shared from another device.',
    leaving: 'Sharing has stopped. Your last position is erased once you have a signal.',
    needsConnection: 'Going on duty needs a connection.',
  },
  offer: {
    title: 'You are off duty',
    message: 'On duty, your team leads see where you are and can plan routes for you.',
    action: 'Go on duty',
  },
  shareFromHere: 'Share from this device',
  notStarted: 'Could not go on duty. Try again.',
  notSharing: 'Could not share your position.',
  noPosition: 'Your team leads cannot see where you are. Check that this app may use location.',
  notification: {
    title: 'You are on duty',
    body: 'Your team leads see where you are. Go off duty in Profile to stop.',
  },
  member: '{{name}}, on duty',
  memberSeen: '{{name}} · {{ago}}',
} as const;
