import type { TravelMode } from '@fleet/domain/route';

export const route = {
  oneVehicle: 'To one vehicle',
  progress: '{{name}} · {{done}} of {{total}} done',
  mapLabel: 'Map of the route',
  planning: 'Finding the best order',
  planAgain: 'Plan again',
  end: {
    action: 'End route',
    title: 'End this route?',
    message: 'The work that is left stays on your list.',
    keep: 'Keep going',
  },

  totals: '{{distance}} · {{duration}}',
  stopsLeft_one: '{{count}} stop to go',
  stopsLeft_other: '{{count}} stops to go',
  afterwards: '{{stops}}, then {{more}} more',
  estimated: 'estimated',
  partlyEstimated: 'partly estimated',
  estimatedHint: 'Dashed lines are not on roads, so the real way may be longer.',
  travelBy: 'Travel by',
  mode: { van: 'Van', bicycle: 'Bicycle', foot: 'On foot' } satisfies Record<TravelMode, string>,

  nextStop: 'Next stop',
  nextStopIn: 'Next stop · {{way}}',
  stops: 'Stops',
  stop: 'Stop {{number}}: {{code}}',
  navigate: 'Navigate',
  noMapsApp: 'No maps app could be opened.',
  skip: 'Skip',
  skipped: {
    title: 'Skipped',
    notice: '{{code}} is now under Skipped',
    putBack: 'Put back',
    putBackOne: 'Put back {{code}}',
  },
  moveOn: 'Go to the next stop',
  openVehicle: 'Vehicle details',
  drag: 'Drag to move {{code}}',
  move: { first: 'Go here next', up: 'Move up', down: 'Move down' },

  flag: {
    served: 'No longer needed',
    gone: 'Left your zones',
    rented: 'Rented',
    moved: 'Moved',
  },
  flagged_one: '{{count}} stop has changed',
  flagged_other: '{{count}} stops have changed',

  empty: {
    title: 'No route yet',
    withTasks_one: 'You have {{count}} open task. Get the way there.',
    withTasks_other: 'You have {{count}} open tasks. Drive them in the quickest order.',
    withoutTasks: 'Open a batch and choose Build route, or find the nearest vehicle on the map.',
    throughTasks: 'Route through my tasks',
    batches: 'Open batches',
  },
  needsPosition: {
    title: 'Route needs your location',
    message: 'A route starts from where you are.',
    locating: 'Finding your position',
  },
  nowhere: {
    title: 'Nowhere to go',
    message:
      'Nothing here can be reached now. It is finished, being ridden, or has no known position.',
  },
  finished: {
    title: 'Route finished',
    tally: '{{done}} done, {{skipped}} skipped.',
    waiting_one: '{{count}} more stop is waiting.',
    waiting_other: '{{count}} more stops are waiting.',
    outOfReach_one: '{{count}} vehicle is being ridden or has no known position.',
    outOfReach_other: '{{count}} vehicles are being ridden or have no known position.',
    next: 'Plan the next route',
    resume: 'Back to your route',
  },
} as const;
