export const admin = {
  unanswered: 'The server did not answer. Check your connection and try again.',
} as const;
