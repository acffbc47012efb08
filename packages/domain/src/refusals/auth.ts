export const auth = {
  noPasskey: 'This account has no passkey yet. Set one up with a code that we e-mail to you.',
  passkeyRejected: 'This passkey was not accepted. Try again, or set up a new one.',
  challengeExpired: 'That took too long. Start again.',
  tooManyPasskeys: 'An account holds at most {{limit}} passkeys. Remove one, or have them reset.',
  malformedCode: 'Enter the 8 digits from the e-mail.',
  wrongCode: 'That is not the code. Check the newest e-mail.',
  codeSpent: 'This code no longer works. Ask for a new one.',
  mailUnavailable: 'The e-mail could not be sent. Try again in a few minutes.',
} as const;
