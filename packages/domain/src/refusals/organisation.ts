export const organisation = {
  alreadyRegistered: 'Vehicle {{code}} is already registered with this device.',
  codeTaken: 'Another vehicle already has the code {{code}}.',
  deviceTaken: 'This device is already fitted to vehicle {{code}}.',
  unitFollowsZone: 'This vehicle is inside a zone, so it belongs to that zone’s unit.',
  invalidFullRange: 'Enter a range from 1 to 500 km.',
  emailTaken: 'Someone on the staff already has this e-mail address.',
  lastAdmin: 'This is the last active administrator. Make someone else an administrator first.',
  ownUnits: 'You cannot change your own units. Ask an administrator.',
  invalidTimeZone: 'Choose a time zone such as Europe/Istanbul.',
  unitCycle: 'A unit cannot be placed inside itself or inside one of its own units.',
  parentUnitRequired: 'Choose the unit that this one belongs to.',
  unitInUse: 'Move this unit’s zones, units and vehicles elsewhere first.',
  unitHasHistory: 'This unit has work on record, so it cannot be deleted. You can rename it.',
  zoneOverlapsOthers:
    'This shape covers a zone of another unit. Only an administrator can do that.',
} as const;
