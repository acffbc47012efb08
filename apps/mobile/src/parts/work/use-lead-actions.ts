import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { useConfirm } from '../../ui/confirm';
import { toast } from '../../ui/toast';
import type { AssignmentField } from './assignment';

export type LeadActions = ReturnType<typeof useLeadActions>;

/** What a lead does with a task and with a batch alike. None of it is queued. */
export function useLeadActions(kind: 'tasks' | 'batches', id: string) {
  const { t } = useTranslation();
  const procedures = useClient().api[kind];
  const confirm = useConfirm();
  const { run, busy, problem } = useAttempt();

  async function assign(assigneeId: string | null) {
    const { assigneeName: name } = await procedures.assign.mutate({ id, assigneeId });
    toast.done(name ? t('tasks.assignee.given', { name }) : t('tasks.assignee.released'));
  }

  async function cancel() {
    const isSure = await confirm({
      title: t(`${kind}.cancel.title`),
      message: t(`${kind}.cancel.message`),
      confirmLabel: t(`${kind}.cancel.action`),
      cancelLabel: t(`${kind}.cancel.keep`),
      danger: true,
    });
    if (!isSure) return;
    await procedures.cancel.mutate({ id });
    toast.done(t(`${kind}.cancel.done`));
  }

  return {
    kind,
    busy,
    problem,
    cancel: () => run(cancel),
    change: (field: AssignmentField, value: string | null) =>
      run(() =>
        field === 'dueAt' ? procedures.setDue.mutate({ id, dueAt: value }) : assign(value),
      ),
  };
}
