import type { SwapState } from '@fleet/domain/swap';

export const followUp = {
  views: 'What to follow up',
  view: { swaps: 'Swaps', out: 'Still out', missing: 'Not found' },
  field: {
    vehicle: 'Vehicle',
    vehicles: 'Vehicles',
    battery: 'Battery',
    doneBy: 'Done by',
    when: 'When',
    proof: 'Proof',
    holder: 'Held by',
    duty: 'Duty',
    since: 'Loaded',
    action: 'Action',
    state: 'State',
    lastSearch: 'Last search',
  },
  swap: {
    title: 'Battery swap',
    state: {
      verified: 'Verified',
      waiting: 'Awaiting report',
      unverified: 'Unverified',
    } satisfies Record<SwapState, string>,
    rise: '{{from}} to {{to}}',
    noRise: 'Still {{level}}',
    noLevel: 'No level reported',
    empty: {
      title: 'No swaps yet',
      message: 'A charge task is verified here when the battery rises by {{points}} points.',
    },
  },
  out: {
    handOverFor: 'Hand over the load of {{name}}',
    empty: {
      title: 'Every van is empty',
      message: 'Collected vehicles are listed here until they are scanned out.',
    },
  },
  search: {
    missing: 'Missing',
    once: 'Not found once',
    notFound: 'Not found',
    found: 'Found it',
    byWhom: '{{name}} looked {{ago}}',
    fromPin: '{{distance}} from its pin',
    cannotFind: 'I cannot find it',
    ask: 'Cannot find {{code}}?',
    log: 'Log the search',
    warning: 'Your colleagues see where and when you looked. Two failed searches mark it missing.',
    logged: 'Search logged',
    empty: {
      title: 'Nothing is missing',
      message: 'A vehicle that somebody could not find is listed here until it turns up.',
    },
  },
  block: {
    confirmed: 'Blocked for riders',
    confirmedAgo: 'The rider platform confirmed it {{ago}}.',
    sending: 'Block not confirmed yet',
    sendingHint: 'Riders may be able to rent it until the rider platform confirms this status.',
    failing: 'Riders may still rent it',
    failingHint: 'The rider platform has not confirmed the block. It is sent again until it does.',
  },
} as const;
