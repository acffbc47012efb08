import type { TaskType } from '@fleet/domain/task';
import type { SelfCloseReason } from '@fleet/domain/work-rule';

export const rules = {
  intro:
    'Each minute, these make tasks for the vehicles of this unit. They pass over vehicles that are in use, off the street, missing or have never reported.',
  unit: 'Unit',
  noUnit: { title: 'No unit yet', message: 'Rules belong to a unit. Make or join one first.' },
  on: 'On',
  off: 'Off',
  name: {
    charge: 'Low battery',
    repair: 'Serious damage',
    collect: 'Outside all zones',
    redeploy: 'Not ridden',
    inspect: 'Gone silent',
  } satisfies Record<TaskType, string>,
  does: {
    charge: 'Charge below {{count}}%',
    repair: 'Repair after a high-severity report',
    collect: 'Collect when parked outside',
    redeploy_one: 'Redeploy after {{count}} day unmoved',
    redeploy_other: 'Redeploy after {{count}} days unmoved',
    inspect_one: 'Inspect after {{count}} hour of silence',
    inspect_other: 'Inspect after {{count}} hours of silence',
  },
  threshold: {
    charge: 'Battery below (%)',
    redeploy: 'Days unmoved',
    inspect: 'Hours of silence',
  },
  enabled: 'Make tasks',
  enabledHint: 'Switching it off takes back its tasks that are neither started nor in a batch.',
  matches_one: '{{total}} vehicle matches',
  matches_other: '{{total}} vehicles match',
  counting: 'Counting vehicles',
  cannotCount: 'The vehicles cannot be counted right now.',
  makes_zero: 'Saving makes no new tasks now.',
  makes_one: 'Saving makes {{total}} new task.',
  makes_other: 'Saving makes {{total}} new tasks.',
  saved: 'Rule saved',

  selfClosed: {
    title: 'Closed by themselves',
    none: 'When the cause of a task is gone before anyone starts it, the task closes and is listed here.',
  },
  reason: {
    charged: 'The battery is no longer low',
    report_resolved: 'The report was resolved',
    back_in_zone: 'It is back in a zone',
    moved: 'It has moved',
    reporting_again: 'It is reporting again',
    off_the_street: 'It is off the street',
    missing: 'It is missing',
    rule_changed: 'The rule was changed',
  } satisfies Record<SelfCloseReason, string>,

  outage: 'No vehicle has reported since {{time}}. Positions are old, and rules make no tasks.',
} as const;
