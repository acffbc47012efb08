import type { ShiftPlan } from '@fleet/domain/shift';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../parts/role-gate';
import { PlanScreen } from './plan-screen';
import { SetupScreen } from './setup-screen';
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
  const [plan, setPlan] = useState<ShiftPlan>();
  if (!plan) return <SetupScreen setup={setup} onPlanned={setPlan} />;
  return <PlanScreen plan={plan} onChange={() => setPlan(undefined)} />;
}
