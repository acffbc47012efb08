import ListX from 'lucide-react-native/icons/list-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { useConfirm } from '../../ui/confirm';

export function ClearListKey({ onClear }: { onClear: () => void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function clear() {
    const isMeant = await confirm({
      title: t('scan.list.clearTitle'),
      message: t('scan.list.clearMessage'),
      confirmLabel: t('common.clear'),
      danger: true,
    });
    if (isMeant) onClear();
  }

  return (
    <Button kind="housing" label={t('common.clear')} icon={ListX} onPress={() => void clear()} />
  );
}
