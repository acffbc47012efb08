export const history = {
  lastDay: 'Last 24 h',
  mapLabel: 'Map of the positions reported',
  stay: '{{from}} to {{until}}',
  stoodFor: 'Stood here for {{duration}}',
  locked: 'Locked',
  unlocked: 'Unlocked',
  earlier: 'Earlier position',
  later: 'Later position',
  hint: 'Tap the line or the chart to see when the vehicle was where.',
  batteryChart: 'Battery from {{first}} to {{last}}, lowest {{lowest}}',
  empty: {
    title: 'No positions',
    message: 'The vehicle reported no position in this time. Try another day.',
  },
} as const;
