import { mayImport, type ImportKind } from '@fleet/domain/files';
import { useRouter } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { useMe } from '../data/me';
import { IconButton } from '../ui/icon-button';
import type { KeyKind } from '../ui/key';

/** Opens an import, for those who may make it. */
export function ImportKey({ of, kind }: { of: ImportKind; kind?: KeyKind }) {
  const { t } = useTranslation();
  const router = useRouter();
  if (!mayImport(useMe(), of)) return null;
  return (
    <IconButton
      kind={kind}
      icon={FileUp}
      label={t(`files.importOf.${of}`)}
      onPress={() => router.push(`/files/${of}`)}
    />
  );
}
