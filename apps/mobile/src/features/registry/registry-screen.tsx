import { useLocalSearchParams, useRouter } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportKey } from '../../parts/import-key';
import { RoleGate } from '../../parts/role-gate';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Segmented } from '../../ui/segmented';
import { DeviceList } from './device-list';
import { ModelList } from './model-list';
import { RegisteredList } from './registered-list';

const tabs = ['vehicles', 'devices', 'models'] as const;

export function RegistryScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams();
  const tab = tabs.find((each) => each === params.tab) ?? 'vehicles';
  const [search, setSearch] = useState('');
  const title = t('common.section.registry');

  return (
    <RoleGate needs="admin" title={title}>
      <Screen
        title={title}
        back="/more"
        actions={<ImportKey of="vehicles" kind="housing" />}
        width="wide"
        scroll={false}
        toolbar={
          <>
            <Segmented
              label={title}
              options={tabs.map((value) => ({ value, label: t(`registry.tab.${value}`) }))}
              value={tab}
              onChange={(next) => router.setParams({ tab: next })}
            />
            {tab === 'vehicles' && (
              <SearchField label={t('registry.search')} value={search} onChangeText={setSearch} />
            )}
          </>
        }
        footer={
          <Button
            kind="trigger"
            icon={Plus}
            label={t('registry.register')}
            onPress={() => router.push('/admin/vehicles/new')}
          />
        }
      >
        {tab === 'vehicles' && <RegisteredList search={search} />}
        {tab === 'devices' && <DeviceList />}
        {tab === 'models' && <ModelList />}
      </Screen>
    </RoleGate>
  );
}
