import type { LucideIcon } from 'lucide-react-native';
import Boxes from 'lucide-react-native/icons/boxes';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Search from 'lucide-react-native/icons/search';
import Tag from 'lucide-react-native/icons/tag';
import Truck from 'lucide-react-native/icons/truck';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useVehicle } from '../../data/fleet';
import { useFormat } from '../../i18n/format';
import { useNow } from '../../i18n/use-now';
import type { QueuedAction } from '../../sync/queue/queue-store';
import { Row } from '../../ui/row';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { describeWork } from './describe-work';

const icons: Record<QueuedAction['kind'], LucideIcon> = {
  'batchItems.update': Boxes,
  'reports.create': Flag,
  'searches.log': Search,
  'tasks.update': ListChecks,
  'vehicles.move': Truck,
  'vehicles.setStatus': Tag,
};

export function ActionRow({ action, children }: PropsWithChildren<{ action: QueuedAction }>) {
  const { t } = useTranslation();
  const ago = useFormat().ago(action.createdAt, useNow());
  const vehicle = useVehicle(action.body.vehicleId);
  const { what, words } = describeWork(t, action);

  return (
    <>
      <Row
        icon={icons[action.kind]}
        title={vehicle?.qrCode ?? action.qrCode ?? t('queue.unknownVehicle')}
        subtitle={t('queue.doneAgo', { what, ago })}
      >
        {words ? <Text>{words}</Text> : null}
      </Row>
      {children && (
        <Stack gap="md" style={styles.below}>
          {children}
        </Stack>
      )}
    </>
  );
}

const styles = StyleSheet.create({ below: { padding: space.lg, paddingTop: 0 } });
