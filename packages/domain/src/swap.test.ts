import { expect, test } from 'vitest';
import { judgeSwap } from './swap';

const minute = (count: number) => new Date(Date.UTC(2026, 4, 4, 2, count)).toISOString();

/** Reports are written as "minutes after Done:percent". */
function judge(startPct, written: string) {
  const reports = written.split(' ').map((report) => {
    const [minutes, percent] = report.split(':');
    return { ts: minute(Number(minutes)), batteryPct: percent ? Number(percent) : null };
  });
  return judgeSwap({ doneAt: minute(0), startPct, reports });
}

test.each([
  ['a rise before Done', 8, '-2:8 -1:95', -1],
  ['a rise after Done', 8, '1:8 29:95', 29],
  ['a rise of exactly 20 points', 8, '1:28', 1],
  ['a slow charge', 8, '-40:15 -20:22 -5:29', -5],
  ['a rise from lower than the task began', 40, '-30:10 -1:35', -1],
  ['the first report after a long silence', 0, '300:90', 300],
  ['a rise that a ride has since used up', 8, '1:60 50:9', 1],
])('%s verifies the swap', (_, startPct, reports, verifiedInMinute) => {
  expect(judge(startPct, reports).verifiedAt).toBe(minute(verifiedInMinute));
});

test.each([
  ['a rise of 19 points', 8, '1:27', false],
  ['the same battery, taken out and put back', 45, '-2:0 -1: 1:45', false],
  ['a first level with none before it', null, '1:95', false],
  ['a rise long after Done', 8, '1:8 31:95', true],
])('%s does not', (_, startPct, reports, isFinal) => {
  expect(judge(startPct, reports)).toMatchObject({ verifiedAt: null, isFinal });
});
