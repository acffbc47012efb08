export const map = {
  label: 'Fleet map',
  loading: 'Loading your vehicles',
  drawing: 'Loading the map',
  nearest: 'Nearest',
  myPosition: 'Show my position',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',

  search: {
    label: 'Search address or vehicle code',
    results: 'Search results',
    searching: 'Searching',
    nothing: 'No address or vehicle found',
    nothingHint: 'Check the spelling. Only vehicles in your zones are found.',
    unavailable: 'Search unavailable',
    unavailableHint: 'Addresses cannot be looked up now. Vehicle codes still work.',
  },

  filter: {
    type: 'Type',
    status: 'Status',
    battery: 'Battery',
    zone: 'Zone',
    anyType: 'Any type',
    anyBattery: 'Any level',
    below: 'Below {{percent}}',
    between: '{{from}} to {{to}}',
    andMore: '{{first}} +{{more}}',
    insideZones: 'Inside zones',
    noZones: 'Your units have no zones yet.',
  },

  list: {
    inView: 'Vehicles in view',
    here: 'Vehicles at this spot',
    count_one: '{{total}} vehicle',
    count_other: '{{total}} vehicles, lowest battery first',
    empty: 'None here. Move the map, or change the filters.',
    more: 'Show more',
  },

  empty: {
    noVehicles: 'No vehicles to show yet',
    noVehiclesHint: 'Registered vehicles appear here when they report from your zones.',
    noMatch: 'No vehicle matches these filters',
    noMatchHint: 'Loosen one of them, or clear them all.',
    nothingNear: 'No matching vehicle has a position.',
  },

  summary: {
    label: 'Vehicle {{code}}',
    pin: 'Selected vehicle {{code}}',
    away: '{{distance}} away',
    range: 'About {{distance}} of range',
    offlineSince: 'Offline since {{time}}',
    noPosition: 'No position yet',
    claimedBy: 'Claimed by {{name}}',
    details: 'Details',
    navigate: 'Navigate',
  },

  location: {
    denied: 'Location is turned off',
    deniedHint: 'Nearest and Route need your position. Allow location for this app.',
    deniedInBrowserHint: 'Nearest and Route need your position. Allow location for this site.',
    unavailable: 'Your position is not known',
    unavailableHint: 'Nearest and Route need it. Check that location is on, or step outside.',
  },
} as const;
