import { importTooLarge, maxImportBytes } from '@fleet/domain/files';
import { refuse } from '@fleet/domain/refusal';
import { useState } from 'react';
import { usePorts } from '../../data/root';
import { toast } from '../../ui/toast';

export interface ChosenFile {
  /** New for each choice, because a corrected file keeps its name. */
  key: string;
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export function useChosenFile() {
  const { files, newId } = usePorts();
  const [file, setFile] = useState<ChosenFile>();

  async function pick() {
    const picked = await files.pick();
    if (!picked) return;
    if (picked.size > maxImportBytes) toast.refused(importTooLarge);
    else setFile({ key: newId(), name: picked.name, bytes: await picked.read() });
  }
  const complain = () => toast.refused(refuse('fileCannotBeOpened'));
  return { file, choose: () => void pick().catch(complain) };
}
