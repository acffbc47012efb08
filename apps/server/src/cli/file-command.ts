/** What all `fleet import` commands share. */
import { Command } from 'commander';
import { existingFile } from './arguments';

export interface ImportFlags {
  dryRun?: boolean;
}

export function fileCommand(name: string, formats: string): Command {
  return new Command(name)
    .argument('<file>', formats, existingFile)
    .option('--dry-run', 'check the file and change nothing');
}

export function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

export function printCounts(title: string, counts: Record<string, number>, flags: ImportFlags) {
  const parts = Object.entries(counts).map(([outcome, count]) => `${count} ${outcome}`);
  console.log(`${title}: ${parts.join(', ')}.`);
  if (flags.dryRun) console.log('This was a dry run. Nothing was changed.');
}
