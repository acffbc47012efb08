import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../parts/role-gate';
import { PlanScreen } from './plan-screen';
import { SetupScreen } from './setup-screen';
import { useDraft } from './use-draft';
import { useSetup } from './use-setup';

export function ShiftScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate needs="lead" title={t('common.section.shift')}>
      <Steps />
    </RoleGate>
  );
}

/** The set-up lives here, so that it is as the lead left it when they come back from a plan. */
function Steps() {
  const setup = useSetup();
  const { draft, start, move, drop } = useDraft();
  if (!draft) return <SetupScreen setup={setup} onPlanned={start} />;
  return <PlanScreen draft={draft} onMove={move} onDrop={drop} />;
}
