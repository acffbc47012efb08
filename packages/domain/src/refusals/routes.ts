export const routes = {
  noStops: 'Choose at least one stop.',
  tooManyStops: 'A route has at most {{limit}} stops.',
  repeatedStop: 'A route stops at each vehicle once.',
  stopWithoutPosition: '{{code}} has not reported a position yet.',
  searchUnavailable: 'Search unavailable',

  notAnOsmFile: 'Give an OpenStreetMap extract whose name ends in .osm or .osm.pbf.',
  damagedOsmFile: 'This is not a whole OpenStreetMap file ({{reason}}). Download it again.',
  areaWithoutRoads: 'This extract has no roads. Export the area with its nodes and highway ways.',
  roadsNotBuilt: 'The roads could not be built, so nothing was changed: {{reason}}',

  noAddressColumns:
    'No row names the columns LON, LAT and STREET. Give GeoJSON or OpenAddresses CSV.',
  noAddresses: 'Nothing in this file has a street or a name.',
  addressNotAFeature: 'This is not a GeoJSON feature.',
  addressWithoutPosition: 'The position is missing, or is not a pair of numbers.',
  addressNotInDegrees:
    'The position is not in degrees. A projected file must be changed to WGS 84.',
} as const;
