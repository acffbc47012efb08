import type { ReactNode } from 'react';
import { Dialog } from './dialog';
import { PhoneSheet } from './phone-sheet';
import type { OverlayProps } from './sheet-parts';
import { useIsDesk } from './theme';
import { useConfirmDiscard } from './use-discard-guard';

interface Props extends OverlayProps {
  open: boolean;
  /** Stays in view while the content scrolls: the main action. */
  footer?: ReactNode;
  /** It holds typed text, so closing it asks first. */
  dirty?: boolean;
}

/** Asks one thing: a bottom sheet on a phone, a dialog at a desk. Closed, it is not mounted. */
export function Sheet({ open, dirty = false, onClose, ...content }: Props) {
  const isDesk = useIsDesk();
  const confirmDiscard = useConfirmDiscard();
  if (!open) return null;

  const close = () => (dirty ? confirmDiscard(onClose) : onClose());
  return isDesk ? (
    <Dialog {...content} onClose={close} />
  ) : (
    <PhoneSheet {...content} onClose={close} swipeToClose={!dirty} />
  );
}
