import { createContext, use, useCallback, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import type { Confirm, Question } from './confirm';
import { Dialog } from './dialog';
import { Inline } from './stack';
import { Text } from './text';

type OpenQuestion = Question & { answer: (confirmed: boolean) => void };

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren) {
  const [open, setOpen] = useState<OpenQuestion | null>(null);
  const confirm = useCallback<Confirm>(async (question) => {
    const confirmed = await new Promise<boolean>((answer) => setOpen({ ...question, answer }));
    setOpen(null);
    return confirmed;
  }, []);

  return (
    <ConfirmContext value={confirm}>
      {children}
      {open && <QuestionDialog {...open} />}
    </ConfirmContext>
  );
}

export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm needs a ConfirmProvider above it');
  return confirm;
}

function QuestionDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  answer,
}: OpenQuestion) {
  const { t } = useTranslation();
  const keys = (
    <Inline wrap>
      <Button grow label={cancelLabel ?? t('common.cancel')} onPress={() => answer(false)} />
      <Button
        grow
        kind={danger ? 'danger' : 'trigger'}
        label={confirmLabel}
        onPress={() => answer(true)}
      />
    </Inline>
  );
  return (
    <Dialog title={title} onClose={() => answer(false)} footer={keys}>
      <Text tone="inkMuted">{message}</Text>
    </Dialog>
  );
}
