import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useBrowserExitGuard } from './browser-page';
import { useConfirm } from './confirm';
import { useWhileInFront } from './use-while-in-front';

export function useConfirmDiscard() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return (discard: () => void) => {
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      danger: true,
    }).then((confirmed) => {
      if (confirmed) discard();
    });
  };
}

/** Asks before a screen with unsaved input is left. After a save, leave through the result. */
export function useDiscardGuard(dirty: boolean) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const whileInFront = useWhileInFront();
  const saved = useRef(false);

  useBrowserExitGuard(dirty, confirmDiscard);
  usePreventRemove(dirty, ({ data }) => {
    const proceed = () => navigation.dispatch(data.action);
    if (saved.current) proceed();
    else confirmDiscard(proceed);
  });

  return function leave(navigate: () => void) {
    saved.current = true;
    whileInFront(navigate);
  };
}
