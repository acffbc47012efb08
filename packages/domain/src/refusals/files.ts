export const files = {
  fileNotUtf8: 'The file is not UTF-8 text. Save it again as UTF-8.',
  fileNotJson: 'The file is not valid JSON: {{reason}}',
  fileNotGeoJson: 'The file is not GeoJSON. It must hold a FeatureCollection or a Feature.',
  fileNotGbfsVehicles:
    'The file lists no GBFS vehicles. Use the feed’s vehicle_status.json or free_bike_status.json.',
  fileHasNoEntries: 'The file has nothing to import.',
  vehicleHasNoId: 'The vehicle has no id.',
  vehicleHasNoPosition: 'The vehicle has no position.',
  fuelNotAShare: 'In GBFS, current_fuel_percent is a share from 0 to 1, such as 0.57.',
} as const;
