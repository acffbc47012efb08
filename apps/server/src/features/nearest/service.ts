import { nearestVehicle, type NearestQuestion } from '@fleet/domain/nearest';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesVehicle } from '../../core/scope';

export function findNearest(actor: Actor, { fleet, clock }: App, question: NearestQuestion) {
  const inScope = [...fleet.vehicles()].filter((vehicle) => seesVehicle(actor, vehicle));
  return nearestVehicle(inScope, question, clock.now().getTime());
}
