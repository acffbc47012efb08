/** Aborts a call that takes too long. */
export async function withinMs<Answer>(
  limitMs: number,
  call: (signal: AbortSignal) => Promise<Answer>,
): Promise<Answer> {
  const attempt = new AbortController();
  const timer = setTimeout(() => attempt.abort(), limitMs);
  try {
    return await call(attempt.signal);
  } finally {
    clearTimeout(timer);
  }
}
