export const commands = {
  notAFleetVehicle: 'Not a fleet vehicle',
  vehicleNotRegistered: 'Vehicle not registered',
  outsideYourZones: 'This vehicle is outside your zones',
  commandsNeedConnection: 'Commands need a connection.',
  tooManyForCommand: 'A command takes at most {{limit}} vehicles.',
  beingRidden: 'Vehicle is being ridden',
  noResponse: 'no response',
  deviceRefused: 'The vehicle could not do it',
  deviceRefusedBecause: 'The vehicle could not do it: {{reason}}',
  platformRefused: 'The IoT platform refused it (HTTP {{status}})',
  platformNotSetUp: 'No IoT platform is set up to take commands',
} as const;
