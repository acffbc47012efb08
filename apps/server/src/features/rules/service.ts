import { refuse } from '@fleet/domain/refusal';
import { taskTypes } from '@fleet/domain/task';
import { unsetRule, type SelfCloseReason, type WorkRule } from '@fleet/domain/work-rule';
import { sql, type NotNull } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { announce } from '../../core/changes';
import { transaction } from '../../db/transaction';
import { leadsUnit } from '../units/queries';
import { codeOf } from '../vehicles/queries';
import { closeNeedlessTasks, makeTasks, withdrawTasks } from './apply-rules';
import { causeOf, isWorkable } from './causes';
import { takePulse } from './pulse';
import { lacksTask, vehiclesInService } from './queries';

const maxListedClosings = 30;

const causeUnder = ({ type, threshold }: WorkRule, now: Date) =>
  causeOf(type, sql.val(threshold), now);

export async function listRules(actor: Actor, { db, clock }: App, { unitId }: { unitId: string }) {
  if (!(await leadsUnit(actor, db, unitId))) return refuse('notFound');
  const saved = await db.selectFrom('workRules').selectAll().where('unitId', '=', unitId).execute();
  const rules = taskTypes.map(
    (type) => saved.find((rule) => rule.type === type) ?? unsetRule(unitId, type),
  );

  const each = rules.map(
    (rule) => sql`count(*) filter (where ${causeUnder(rule, clock.now()).arises})`,
  );
  const { counts } = await vehiclesInService(db)
    .select(sql<number[]>`array[${sql.join(each)}]::integer[]`.as('counts'))
    .where('vehicleStates.unitId', '=', unitId)
    .where(isWorkable)
    .executeTakeFirstOrThrow();
  return rules.map((rule, index) => ({ ...rule, matchCount: counts[index] ?? 0 }));
}

export async function previewRule(actor: Actor, { db, clock }: App, rule: WorkRule) {
  if (!(await leadsUnit(actor, db, rule.unitId))) return refuse('notFound');
  const now = clock.now();
  const isNew = lacksTask({ type: rule.type, now });
  return vehiclesInService(db)
    .select([
      sql<number>`count(*)::integer`.as('matchCount'),
      sql<number>`(count(*) filter (where ${isNew}))::integer`.as('newCount'),
    ])
    .where('vehicleStates.unitId', '=', rule.unitId)
    .where(causeUnder(rule, now).matches)
    .executeTakeFirstOrThrow();
}

/** The rule acts at once, without waiting for its next turn. */
export async function setRule(actor: Actor, app: App, rule: WorkRule) {
  const { db, clock } = app;
  const { unitId, type } = rule;
  if (!(await leadsUnit(actor, db, unitId))) return refuse('notFound');

  const turn = { type, unitId, now: clock.now() };
  // Under the old rule first, so that these get their true reason.
  await closeNeedlessTasks(db, turn);
  await transaction(db, async (tx) => {
    await tx
      .insertInto('workRules')
      .values(rule)
      .onConflict((conflict) => conflict.columns(['unitId', 'type']).doUpdateSet(rule))
      .execute();
    await announce(tx, { topic: 'rules', unitIds: [unitId] });
  });
  const [pulse] = await Promise.all([rule.enabled && takePulse(app), withdrawTasks(db, turn)]);
  if (pulse) await makeTasks(db, turn, pulse);
  return rule;
}

/** Newest first. */
export async function listSelfClosed(actor: Actor, { db }: App, { unitId }: { unitId: string }) {
  if (!(await leadsUnit(actor, db, unitId))) return refuse('notFound');
  return db
    .selectFrom('tasks')
    .select(['id', 'vehicleId', 'type', 'closedAt', 'closeReason as reason'])
    .select((eb) => codeOf(eb.ref('tasks.vehicleId')).as('qrCode'))
    .where('unitId', '=', unitId)
    .where('origin', '=', 'rule')
    .where('closedBy', 'is', null)
    .where('closeReason', 'is not', null)
    .orderBy('closedAt', 'desc')
    .limit(maxListedClosings)
    .$narrowType<{ closedAt: NotNull; reason: SelfCloseReason }>()
    .execute();
}
