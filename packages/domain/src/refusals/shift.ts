export const shift = {
  wholeNumber: 'Enter a whole number, 1 or more.',
  numberTooHigh: 'Enter at most {{limit}}.',
  chooseWork: 'Choose some work.',
  chooseCrew: 'Choose at least one crew.',
  repeatedCrew: 'Name each crew once.',
  crewOffDuty: '{{name}} is not on duty. Plan again without them.',
  plannerBusy: 'Other shifts are being planned. Try again in a few seconds.',
  planOutdated: 'All of this work has been handed out or finished in the meantime. Plan again.',
} as const;
