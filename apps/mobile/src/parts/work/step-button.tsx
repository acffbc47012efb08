import type { Task, TaskStep } from '@fleet/domain/task';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import { useWorkActions } from '../../data/use-work-actions';
import { Button } from '../../ui/button';
import { doubleTapMs } from '../../ui/double-tap';
import type { KeyKind } from '../../ui/key';
import { toast } from '../../ui/toast';
import { taskName } from './looks';
import { useIsDoneMeant } from './use-is-done-meant';

interface StepProps {
  task: Task;
  step: TaskStep;
  kind?: KeyKind;
}

/** One for all the keys: a step puts the next step, or the next task, under the thumb. */
const useIsResting = create(() => false);

export function StepButton({ task, step, kind }: StepProps) {
  const { t } = useTranslation();
  const { takeStep } = useWorkActions();
  const isDoneMeant = useIsDoneMeant(task);
  const isResting = useIsResting();
  const label = t(`tasks.step.${step}`);
  const name = taskName(t, task);

  async function press() {
    useIsResting.setState(true);
    setTimeout(() => useIsResting.setState(false), doubleTapMs);
    if (step === 'done' && !(await isDoneMeant())) return;
    const refusal = takeStep(task, step);
    if (refusal) toast.refused(refusal);
    else if (step === 'done') toast.done(t('tasks.completed', { task: name }));
  }
  const spokenLabel = t('tasks.stepOn', { step: label, task: name });
  return (
    <Button
      kind={kind}
      label={label}
      spokenLabel={spokenLabel}
      disabled={isResting}
      onPress={() => void press()}
    />
  );
}
