export const history = {
  lastDay: 'Last 24 h',
  mapLabel: 'Map of the positions reported',
  stay: '{{from}} to {{until}}',
  stoodFor: 'Stood for {{duration}}',
  earlier: 'Earlier position',
  later: 'Later position',
  hint: 'Tap the line or the chart to pick a moment.',
  batteryChart: 'Battery from {{first}} to {{last}}, lowest {{lowest}}',
  empty: {
    title: 'No positions',
    message: 'The vehicle reported no position in this time. Try another day.',
  },
} as const;
