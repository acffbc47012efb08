import { readFileSync } from 'node:fs';

export const docsPage = (page: string) => readFileSync(`docs/${page}.md`, 'utf8');

/** The first code block under a heading, so that a test runs what a reader would copy. */
export function codeUnder(page: string, heading: string): string {
  const [, section] = docsPage(page).split(`# ${heading}\n`);
  return /^```\w*\n(.*?)^```/ms.exec(section)[1];
}
