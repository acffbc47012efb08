import { exportKinds, importKinds, mayImport } from '@fleet/domain/files';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../data/me';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ExportRow } from './export-row';
import { kindIcons } from './kind-icons';

export function FilesScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const me = useMe();
  const imports = importKinds.filter((kind) => mayImport(me, kind));
  const hasImports = imports.length > 0;

  return (
    <Screen title={t(`common.section.${hasImports ? 'files' : 'exports'}`)} back="/more">
      {hasImports && (
        <Panel title={t('files.import')} flush>
          {imports.map((kind) => (
            <Row
              key={kind}
              icon={kindIcons[kind]}
              title={t(`files.kind.${kind}`)}
              subtitle={t(`files.formats.${kind}`)}
              onPress={() => router.push(`/files/${kind}`)}
            />
          ))}
        </Panel>
      )}
      <Panel title={hasImports ? t('files.export') : undefined} flush>
        {exportKinds.map((kind) => (
          <ExportRow key={kind} kind={kind} />
        ))}
      </Panel>
      <Text variant="small" tone="inkMuted">
        {t('files.exportScope')}
      </Text>
    </Screen>
  );
}
