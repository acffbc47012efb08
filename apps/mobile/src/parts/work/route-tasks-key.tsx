import { useRouter } from 'expo-router';
import RouteIcon from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';

/** A shift plan arrives as one batch for each kind of work. This drives them as one round. */
export function RouteTasksKey({ disabled }: { disabled?: boolean }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Button
      kind="trigger"
      label={t('route.empty.throughTasks')}
      icon={RouteIcon}
      disabled={disabled}
      onPress={() => router.navigate('/route?tasks=mine')}
    />
  );
}
