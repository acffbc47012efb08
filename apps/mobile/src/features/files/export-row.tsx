import { exportFormat, type ExportKind } from '@fleet/domain/files';
import { refuse } from '@fleet/domain/refusal';
import { formatISO } from 'date-fns/formatISO';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import type { Client } from '../../sync/client';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Row } from '../../ui/row';
import { kindIcons } from './kind-icons';

async function shareExport({ request, ports }: Client, kind: ExportKind) {
  const { extension, mimeType } = exportFormat(kind);
  const response = await request(`/exports/${kind}`);
  if (!response.headers.get('content-type')?.startsWith(mimeType)) {
    throw new Error('Something other than our server answered');
  }
  const bytes = new Uint8Array(await response.arrayBuffer());
  const name = `${kind}-${formatISO(new Date(), { representation: 'date' })}.${extension}`;
  return ports.files.share({ name, mimeType, bytes }).catch(() => refuse('fileCannotBeSaved'));
}

export function ExportRow({ kind }: { kind: ExportKind }) {
  const { t } = useTranslation();
  const client = useClient();
  const { run, busy, problem } = useAttempt();
  return (
    <Row
      icon={kindIcons[kind]}
      title={t(`files.kind.${kind}`)}
      subtitle={t(`files.contents.${kind}`)}
      action={
        <Button
          icon={Download}
          label={t('files.export')}
          spokenLabel={t(`files.exportOf.${kind}`)}
          busy={busy}
          onPress={() => run(() => shareExport(client, kind))}
        />
      }
    >
      <FieldError message={problem} />
    </Row>
  );
}
