export const auth = {
  tagline: 'Every scooter and bike, ready by morning.',
  unavailable: 'Sign-in unavailable, try again',
  email: 'Work e-mail',
  signIn: {
    title: 'Start your shift',
    message: 'For field staff only.',
    action: 'Sign in with passkey',
  },
  enrol: {
    title: 'Set up a passkey',
    message:
      'New here, or on a new phone? We e-mail you a code. After that, your face, fingerprint or screen lock signs you in.',
    sendCode: 'E-mail me a code',
    codeTitle: 'Check your e-mail',
    codeMessage: 'We sent a code to {{email}}. It lasts {{minutes}} minutes.',
    code: 'Code',
    action: 'Create passkey',
    sendAgain: 'Send a new code',
    sentAgain: 'A new code is on its way',
    back: 'Back to sign-in',
  },
} as const;
