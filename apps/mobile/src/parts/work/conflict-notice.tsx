import type { BatchConflict } from '@fleet/domain/batch';
import type { Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../ui/banner';

const namedAtMost = 12;

/** Conflicts travel in the batch's address, so that their notice survives a reload. */
export function skippedParam(conflicts: BatchConflict[]): string | undefined {
  return conflicts.map(({ qrCode }) => qrCode).join() || undefined;
}

export function batchHref(id: string, conflicts: BatchConflict[]): Href {
  return { pathname: '/batches/[id]', params: { id, skipped: skippedParam(conflicts) } };
}

/** Names the vehicles that a batch left out. */
export function ConflictNotice({ skipped }: { skipped: string | undefined }) {
  const { t } = useTranslation();
  if (!skipped) return null;

  // A repeated parameter arrives as a list.
  const codes = [skipped].join().split(',');
  const count = codes.length;
  const named = codes.slice(0, namedAtMost).join(', ');
  const more = count - namedAtMost;
  const list = more > 0 ? t('batches.conflict.andMore', { codes: named, more }) : named;
  return (
    <Banner
      tone="caution"
      title={t('batches.conflict.title', { count })}
      message={t('batches.conflict.message', { count, codes: list })}
    />
  );
}
