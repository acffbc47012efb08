import type { CommandResult } from '@fleet/domain/command';
import type { Vehicle } from '@fleet/domain/vehicle';
import { useRouter } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { refusalText } from '../../i18n/refusal-text';
import { VehicleRow } from '../../parts/vehicle-row';
import { CommandStateBadge } from '../../ui/command-look';
import { IconButton } from '../../ui/icon-button';
import { Panel } from '../../ui/panel';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import type { ScanList } from './use-scan-list';

interface Props {
  list: ScanList;
  results: ReadonlyMap<string, CommandResult>;
}

export function ScannedVehicles({ list: { vehicles, remove }, results }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  if (vehicles.length === 0) {
    return (
      <Panel flush>
        <Row icon={ListPlus} title={t('scan.list.empty')} subtitle={t('scan.list.emptyHint')} />
      </Panel>
    );
  }

  const hasFailed = ({ id }: Vehicle) => results.get(id)?.state === 'failed';
  const failedFirst = [
    ...vehicles.filter(hasFailed),
    ...vehicles.filter((each) => !hasFailed(each)),
  ];
  return (
    <Panel flush>
      <View role="list" aria-label={t('scan.list.label')}>
        {failedFirst.map((vehicle) => {
          const result = results.get(vehicle.id);
          return (
            <View key={vehicle.id} role="listitem">
              <VehicleRow
                vehicle={vehicle}
                detail={result && ''}
                trailing={result && <CommandStateBadge state={result.state} />}
                onPress={() => router.push(`/vehicles/${vehicle.id}`)}
                action={
                  <IconButton
                    kind="quiet"
                    label={t('scan.list.remove', { code: vehicle.qrCode })}
                    icon={X}
                    onPress={() => remove(vehicle.id)}
                  />
                }
              >
                {result?.failure && (
                  <Text variant="label" tone="danger">
                    {refusalText(result.failure)}
                  </Text>
                )}
              </VehicleRow>
            </View>
          );
        })}
      </View>
    </Panel>
  );
}
