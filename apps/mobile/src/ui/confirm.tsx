import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export type Confirm = (question: Question) => Promise<boolean>;

/** A phone asks with its own alert, which needs no place in the tree. */
export function ConfirmProvider({ children }: PropsWithChildren) {
  return children;
}

export function useConfirm(): Confirm {
  const { t } = useTranslation();
  return ({ title, message, confirmLabel, cancelLabel, danger }) =>
    new Promise((resolve) => {
      const decline = () => resolve(false);
      Alert.alert(
        title,
        message,
        [
          { text: cancelLabel ?? t('common.cancel'), style: 'cancel', onPress: decline },
          {
            text: confirmLabel,
            style: danger ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: decline },
      );
    });
}
