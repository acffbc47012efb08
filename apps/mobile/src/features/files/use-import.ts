import type { ImportKind, ImportOptions, ImportReport } from '@fleet/domain/files';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import type { ChosenFile } from './use-chosen-file';

/** The preview is a dry run of the very import that follows it. */
export function useImport(kind: ImportKind, file: ChosenFile, choices: ImportOptions) {
  const { request, queryClient } = useClient();
  const [result, setResult] = useState<ImportReport>();
  const attempt = useAttempt();

  async function upload(extras: ImportOptions, signal?: AbortSignal) {
    const options = encodeURIComponent(JSON.stringify({ ...choices, ...extras }));
    const response = await request(`/imports/${kind}?options=${options}`, {
      method: 'POST',
      headers: { 'content-type': 'application/octet-stream' },
      body: file.bytes,
      signal,
    });
    return (await response.json()) as ImportReport;
  }

  const preview = useQuery({
    queryKey: [['imports'], file.key, choices],
    queryFn: ({ signal }) => upload({ dryRun: true }, signal),
    enabled: !result && !attempt.busy,
    placeholderData: keepPreviousData,
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
    meta: { passing: true },
  });

  const start = (extras: ImportOptions) =>
    attempt.run(async () => {
      setResult(await upload(extras));
      void queryClient.invalidateQueries({ queryKey: [[kind]] });
    });
  return { preview, result, attempt, start };
}
