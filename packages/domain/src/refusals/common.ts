export const common = {
  signedOut: 'Your session has ended. Sign in again.',
  accessRestricted: 'Access restricted to field staff.',
  notFound: 'This does not exist, or is outside your zones.',
  leadsOnly: 'Only a team lead can do this.',
  adminsOnly: 'Only an administrator can do this.',
  invalidInput: 'Check {{field}}: {{reason}}',
  required: 'Fill this in.',
  tooLong: 'Use at most {{limit}} characters.',
  tooMany: 'Choose at most {{limit}}.',
  unreadableText: 'This text has a character that cannot be stored.',
  invalidEmail: 'Enter an e-mail address such as name@company.com.',
  tooManyRequests: 'Too many tries. Wait a few minutes and try again.',
} as const;
