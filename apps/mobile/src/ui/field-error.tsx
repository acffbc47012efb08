import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useAnnouncement } from './announce';
import { Icon } from './icon';
import { Inline } from './stack';
import { Text } from './text';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Inline role="alert" aria-live="assertive" gap="xs">
      <Icon icon={CircleAlert} tone="danger" size={16} />
      <Text variant="small" tone="danger">
        {message}
      </Text>
    </Inline>
  );
}
