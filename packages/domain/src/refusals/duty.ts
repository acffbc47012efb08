export const duty = {
  offDuty: 'Your position is shared only while you are on duty on this device.',
} as const;
