import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import type { Job } from './jobs';

const wholeForDays = 30;
const receiptsPerStatement = 5000;

/** The result as it is given to someone who no longer sees its records, which every client takes. */
const withoutRecords = sql<string>`case when json_typeof(outcome -> 'result') = 'object' then (
  select json_build_object('result', json_object_agg(
    key, case json_typeof(value) when 'array' then '[]' when 'object' then 'null' else value end
  ))
  from json_each(outcome -> 'result')
) else outcome end`;

/**
 * A receipt is never deleted: a queue can wait in a drawer for any time, and its first action may
 * have arrived. But most of a receipt is copies of records, which by then are of no use.
 */
export const shortenOldReceipts: Job = {
  name: 'shorten-old-receipts',
  schedule: '45 * * * *',
  async run({ db, clock }) {
    const old = db
      .selectFrom('actionReceipts')
      .select('id')
      .where('isBrief', '=', false)
      .where('at', '<', subDays(clock.now(), wholeForDays).toISOString())
      .limit(receiptsPerStatement);
    const shorten = db
      .updateTable('actionReceipts')
      .set({ outcome: withoutRecords, isBrief: true })
      .where('id', 'in', old);
    while ((await shorten.executeTakeFirstOrThrow()).numUpdatedRows > 0);
  },
};
