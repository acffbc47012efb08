import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicleQuery } from '../../data/use-vehicle-query';
import { QueryView } from '../../parts/query-view';
import { Screen } from '../../ui/screen';
import { ReportForm } from './report-form';

export function NewReportScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useVehicleQuery(id);
  // The form keeps the vehicle as it found it, so it outlasts a ride out of the person's zones.
  const [vehicle, setVehicle] = useState(query.data);
  if (query.data && query.data.id !== vehicle?.id) setVehicle(query.data);

  if (vehicle?.id === id) return <ReportForm key={id} vehicle={vehicle} />;
  return (
    <Screen title={t('reports.form.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
