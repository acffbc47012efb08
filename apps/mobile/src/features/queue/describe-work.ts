import type { TFunction } from 'i18next';
import type { Work } from '../../sync/actions/index';

/** What was done, and the person's own words with it. */
export function describeWork(
  t: TFunction,
  { kind, body }: Work,
): { what: string; words?: string | null } {
  switch (kind) {
    case 'vehicles.setStatus':
      return {
        what: t('queue.work.status', { status: t(`common.status.${body.status}`) }),
        words: body.note,
      };
    case 'reports.create':
      return {
        what: t('queue.work.report', { category: t(`reports.category.${body.category}`) }),
        words: body.description,
      };
    case 'vehicles.move':
      return { what: t(body.receiverId ? 'van.handover.queued' : `van.moved.${body.to}`) };
    case 'searches.log':
      return { what: t(body.found ? 'followUp.search.found' : 'followUp.search.notFound') };
    case 'tasks.update':
      return { what: t(`queue.work.task.${body.status}`) };
    case 'batchItems.update':
      return {
        what: t(body.state === 'done' ? 'queue.work.itemDone' : 'queue.work.itemSkipped'),
        words: body.skipReason ?? undefined,
      };
  }
}
