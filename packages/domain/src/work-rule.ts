/** A unit has one rule for each type of task. */
import { z } from 'zod';
import { lowBelowPct } from './battery';
import { id } from './fields';
import { taskTypes, type TaskType } from './task';

/** Percent of battery, hours of silence and days unmoved. The other rules have no number. */
export const thresholds = {
  charge: { usual: lowBelowPct, min: 1, max: 75, step: 5 },
  inspect: { usual: 6, min: 1, max: 168, step: 1 },
  redeploy: { usual: 3, min: 1, max: 60, step: 1 },
};

export const hasThreshold = (type: TaskType): type is keyof typeof thresholds => type in thresholds;

export const usualThreshold = (type: TaskType) =>
  hasThreshold(type) ? thresholds[type].usual : null;

export const workRuleSchema = z
  .object({
    unitId: id,
    type: z.enum(taskTypes),
    enabled: z.boolean(),
    threshold: z.int('wholeNumber').nullable().default(null),
  })
  .superRefine(({ type, threshold }, context) => {
    const range = hasThreshold(type) && thresholds[type];
    const allowed = range
      ? z.int('wholeNumber').min(range.min, 'wholeNumber').max(range.max, 'numberTooHigh')
      : z.null();
    for (const issue of allowed.safeParse(threshold).error?.issues ?? []) {
      context.addIssue({ ...issue, path: ['threshold'] });
    }
  });
export type WorkRule = z.infer<typeof workRuleSchema>;

/** How a rule stands until a lead first saves it. */
export function unsetRule(unitId: string, type: TaskType): WorkRule {
  return { unitId, type, enabled: false, threshold: usualThreshold(type) };
}

/** What has happened when the cause of each type of task is gone. */
export const causeEnds = {
  charge: 'charged',
  repair: 'report_resolved',
  collect: 'back_in_zone',
  redeploy: 'moved',
  inspect: 'reporting_again',
} as const satisfies Record<TaskType, string>;

export type SelfCloseReason =
  (typeof causeEnds)[TaskType] | 'off_the_street' | 'missing' | 'rule_changed';
