import type { ImportOutcome, ImportReport, Remark } from '@fleet/domain/files';
import { isRefusal, type Refusal } from '@fleet/domain/refusal';

/** What is to become of one entry that could be read. */
export interface Verdict {
  number: number;
  name: string;
  outcome: Exclude<ImportOutcome, 'refused'> | Refusal;
  /** Shown in the preview, so that a column that was matched wrongly stands out. */
  facts?: (string | undefined)[];
}

const sampleSize = 5;

export function reportOf(unread: Remark[], verdicts: Verdict[]): ImportReport {
  const refused = verdicts
    .flatMap(({ number, name, outcome }): Remark[] =>
      isRefusal(outcome) ? [{ number, name, refusal: outcome }] : [],
    )
    .concat(unread)
    .sort((a, b) => a.number - b.number);
  const those = (wanted: ImportOutcome) => verdicts.filter(({ outcome }) => outcome === wanted);
  const [added, changed] = [those('added'), those('changed')];
  const shown = (outcome: ImportOutcome) => (verdict: Verdict) => {
    const { number, name, facts = [] } = verdict;
    return { number, name, outcome, facts: facts.filter((fact) => fact !== undefined) };
  };

  return {
    counts: {
      added: added.length,
      changed: changed.length,
      unchanged: those('unchanged').length,
      refused: refused.length,
    },
    refused,
    warnings: [],
    sample: [...changed.map(shown('changed')), ...added.slice(0, sampleSize).map(shown('added'))],
  };
}
