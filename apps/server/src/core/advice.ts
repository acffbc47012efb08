import { SettingsError } from '../config';

interface SystemError extends Error {
  code?: string;
  syscall?: string;
  port?: number;
}

/** One line that says what to do, for the faults that a person can mend. */
function adviceFor(error: unknown): string | undefined {
  if (error instanceof SettingsError) return error.message;
  if (error instanceof AggregateError) return adviceFor(error.errors[0]);
  if (!(error instanceof Error)) return undefined;

  const { code, syscall, port, message } = error as SystemError;
  if (code === 'EADDRINUSE') {
    return `Port ${String(port)} is taken. Stop the program that uses it, or set PORT to another.`;
  }
  if (syscall === 'connect' || syscall === 'getaddrinfo') {
    return `Cannot reach PostgreSQL (${message}). Start it, or set DATABASE_URL to its address.`;
  }
  if (code === '28000' || code === '28P01' || code === '42501') {
    return `PostgreSQL says: ${message}. Set DATABASE_URL, or make a role with \`sudo -u postgres createuser --createdb $USER\`.`;
  }
  if (code === '3D000') return `PostgreSQL says: ${message}. Make it with \`createdb\`.`;
  return undefined;
}

export function exitWithAdvice(error: unknown): never {
  console.error(adviceFor(error) ?? error);
  process.exit(1);
}
