export const auth = {
  noPasskey: 'This account has no passkey yet. Set one up with a code that we e-mail to you.',
  passkeyRejected: 'This passkey was not accepted. Try again, or set up a new one.',
  passkeyCancelled: 'The passkey prompt was closed, or this device has no passkey for you.',
  passkeyNotMade: 'No passkey was made. Try again, and confirm with your screen lock.',
  passkeyAlreadyHere: 'This device already has a passkey for your account.',
  passkeysUnavailable: 'This device could not use a passkey. Check that it has a screen lock.',
  challengeExpired: 'That took too long. Start again.',
  tooManyPasskeys: 'An account holds at most {{limit}} passkeys. Remove one, or have them reset.',
  malformedCode: 'Enter the 8 digits from the e-mail.',
  wrongCode: 'That is not the code. Check the newest e-mail.',
  codeSpent: 'This code no longer works. Ask for a new one.',
  mailUnavailable: 'The e-mail could not be sent. Try again in a few minutes.',
} as const;
