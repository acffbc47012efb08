/** What a lead needs to plan a shift: rules that make work, and crews on duty. */
import { Random } from '@fleet/domain/random';
import { taskTypes } from '@fleet/domain/task';
import { unsetRule } from '@fleet/domain/work-rule';
import type { App } from '@fleet/server/app';
import { assembleCrew, signIn, type Roster } from './crew';
import { people } from './people';

/** Omar is left for whoever tries the app to put on duty. */
const onDuty: (Roster & { zone: string })[] = [
  { unit: 'North Bank', lead: people.lena, operator: people.priya, zone: 'University' },
  { unit: 'North Bank', lead: people.lena, operator: people.jonas, zone: 'Westgate' },
  { unit: 'Centre', lead: people.lena, operator: people.mei, zone: 'Market Hill' },
  { unit: 'South Bank', lead: people.marco, operator: people.tom, zone: 'Tanneries' },
  { unit: 'Harbour', lead: people.marco, operator: people.sara, zone: 'Harbourside' },
];

export async function switchOnRules(app: App): Promise<void> {
  const { api } = await signIn(app, people.ayse);
  for (const { id } of await api.units.list()) {
    for (const type of taskTypes) await api.rules.set({ ...unsetRule(id, type), enabled: true });
  }
}

/** For every run, as a duty ends with its session. */
export async function putCrewsOnDuty(app: App): Promise<void> {
  const random = new Random(onDuty.length);
  for (const roster of onDuty) {
    const { operator, take } = await assembleCrew(app, roster, random);
    await operator.api.duty.set({ onDuty: true });
    const zone = (await operator.api.zones.list()).find(({ name }) => name === roster.zone);
    for (const { lat, lon } of take(1, ({ zoneId }) => zoneId === zone?.id)) {
      await operator.api.duty.sharePosition({ lat, lon });
    }
  }
}
