import { refuse } from '@fleet/domain/refusal';
import type { ExtraSignInProps } from '@fleet/mobile/src/ports';
import { Avatar } from '@fleet/mobile/src/ui/avatar';
import { Panel } from '@fleet/mobile/src/ui/panel';
import { Row } from '@fleet/mobile/src/ui/row';
import { toast } from '@fleet/mobile/src/ui/toast';
import { useTranslation } from 'react-i18next';
import { useDemoPeople } from '../dev-api';
import { network } from './network';

async function tokenFor(email: string) {
  const response = await network.fetch(`${network.serverUrl}/dev/session`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email }),
  });
  if (response.status === 401) {
    const refusal = refuse('accessRestricted');
    // From the end of this list, the form's own message is out of view.
    toast.refused(refusal);
    return refusal;
  }
  if (!response.ok) throw new Error(`The dev signer answered ${response.status}.`);
  return ((await response.json()) as { token: string }).token;
}

export function DemoPeople({ signInWith, busy }: ExtraSignInProps) {
  const { t } = useTranslation();
  const people = useDemoPeople();
  if (!people?.length) return null;

  return (
    <Panel title="Or try it as someone" flush>
      {people.map(({ email, displayName, role, active, units }) => (
        <Row
          key={email}
          title={displayName}
          subtitle={[t(`common.role.${role}`), ...(active ? units : ['Deactivated'])].join(' · ')}
          leading={<Avatar name={displayName} tone={active ? 'accent' : 'neutral'} />}
          onPress={() => {
            if (!busy) signInWith(() => tokenFor(email));
          }}
        />
      ))}
    </Panel>
  );
}
