import { batchTypes } from '@fleet/domain/batch';
import { useRouter, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Segmented } from '../../ui/segmented';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { NewBatchSheet } from './new-batch-sheet';
import { PickerScreen } from './picker/picker-screen';
import { useSelection } from './picker/use-selection';

export function NewBatchScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const selection = useSelection();
  const count = selection.vehicles.length;
  const leave = useDiscardGuard(count > 0);
  const [isFinishing, setIsFinishing] = useState(false);

  function open(batch: Href) {
    setIsFinishing(false);
    leave(() => router.replace(batch));
  }

  return (
    <>
      <PickerScreen
        title={t('batches.create.title')}
        back="/batches"
        selection={selection}
        typeChoice={
          <Segmented
            label={t('batches.field.type')}
            options={batchTypes.map((value) => ({ value, label: t(`batches.type.${value}`) }))}
            value={selection.type}
            onChange={selection.setType}
          />
        }
        footer={
          <Button
            kind="trigger"
            label={t('batches.create.next', { count })}
            disabled={!count}
            onPress={() => setIsFinishing(true)}
          />
        }
      />
      {isFinishing && (
        <NewBatchSheet
          type={selection.type}
          vehicles={selection.vehicles}
          onCreated={open}
          onClose={() => setIsFinishing(false)}
        />
      )}
    </>
  );
}
