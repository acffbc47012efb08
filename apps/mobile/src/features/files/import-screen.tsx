import { importKinds, roleToImport } from '@fleet/domain/files';
import { Redirect, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { useTranslation } from 'react-i18next';
import { useUnits } from '../../data/organisation';
import { QueryView } from '../../parts/query-view';
import { RoleGate } from '../../parts/role-gate';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { kindIcons } from './kind-icons';
import { ReviewScreen } from './review-screen';
import { useChosenFile } from './use-chosen-file';

export function ImportScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const units = useUnits();
  const { file, choose } = useChosenFile();
  const kind = importKinds.find((each) => each === params.kind);
  if (!kind) return <Redirect href="/files" />;

  const title = t(`files.importOf.${kind}`);
  const chooseKey = (
    <Button kind="trigger" icon={FileUp} label={t('files.choose')} onPress={choose} />
  );
  return (
    <RoleGate needs={roleToImport[kind]} title={title}>
      {file && units.data ? (
        <ReviewScreen key={file.key} kind={kind} file={file} units={units.data} onChoose={choose} />
      ) : (
        <Screen title={title} back="/files" footer={units.data && chooseKey}>
          <QueryView query={units}>
            {() => (
              <EmptyState
                icon={kindIcons[kind]}
                title={t(`files.formats.${kind}`)}
                message={`${t(`files.needs.${kind}`)} ${t('files.previewFirst')}`}
              />
            )}
          </QueryView>
        </Screen>
      )}
    </RoleGate>
  );
}
