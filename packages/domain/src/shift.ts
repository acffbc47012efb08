import { z } from 'zod';
import { maxBatchSize } from './batch';
import { id, isDistinct } from './fields';
import type { Position } from './geo';
import { statsFilterSchema } from './stats';
import { taskTypes, type Task } from './task';

export const maxShiftStops = 600;
const maxShiftCrews = 30;
export const maxCapacity = 200;
export const usualCapacity = 25;
/** A plan looks at this many tasks, the most urgent first. */
export const maxWeighedTasks = 2000;

const crewsOf = <Crew extends z.ZodType<{ staffId: string }>>(crew: Crew) =>
  z
    .array(crew)
    .min(1, 'chooseCrew')
    .max(maxShiftCrews, 'tooMany')
    .refine((crews) => isDistinct(crews.map(({ staffId }) => staffId)), 'repeatedCrew');

export const shiftRequestSchema = statsFilterSchema.extend({
  types: z.array(z.enum(taskTypes)).min(1, 'chooseWork').max(taskTypes.length),
  crews: crewsOf(
    z.object({
      staffId: id,
      /** In stops. */
      capacity: z.int('wholeNumber').min(1, 'wholeNumber').max(maxCapacity, 'numberTooHigh'),
    }),
  ),
  /** Also plans what was handed to people who are not among the crews, unless they have begun it. */
  takeOver: z.boolean().default(false),
});
export type ShiftRequest = z.infer<typeof shiftRequestSchema>;

export function totalCapacity(crews: { capacity: number }[]): number {
  return crews.reduce((sum, { capacity }) => sum + capacity, 0);
}

/** A task as the plan found it. One that has changed hands since then is left where it is. */
const plannedTasks = z.array(z.object({ id, assigneeId: id.nullable(), batchId: id.nullable() }));

export const publicationSchema = z
  .object({
    routes: crewsOf(z.object({ staffId: id, tasks: plannedTasks.max(maxBatchSize, 'tooMany') })),
    /** What a crew had, and no longer has room for, goes back to its unit. */
    released: plannedTasks.max(maxWeighedTasks).default([]),
  })
  .refine(
    ({ routes, released }) =>
      isDistinct([...routes.flatMap(({ tasks }) => tasks), ...released].map((task) => task.id)),
    'repeatedStop',
  );
export type Publication = z.infer<typeof publicationSchema>;

/** A vehicle, with all that is to be done there. */
export interface Visit {
  vehicleId: string;
  qrCode: string;
  tasks: Pick<Task, 'id' | 'type' | 'assigneeId' | 'batchId'>[];
}

export type ShiftStop = Visit & Position;

export type Hindrance = 'in_ride' | 'off_the_street' | 'missing' | 'no_position' | 'in_other_batch';

export interface CrewRoute {
  staffId: string;
  name: string;
  capacity: number;
  start: Position;
  stops: ShiftStop[];
}

export interface ShiftPlan {
  routes: CrewRoute[];
  /** The stops that no crew has room for, the most urgent first. */
  waiting: ShiftStop[];
  /** The vehicles that no crew can be sent to. */
  hindered: (Visit & { hindrance: Hindrance })[];
  /** The tasks beyond `maxWeighedTasks`. */
  unlistedCount: number;
}
