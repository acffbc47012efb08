import { nearestVehicle, type NearestQuestion } from '@fleet/domain/nearest';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import { seesVehicle } from '../../core/scope';

export function findNearest(actor: Actor, { fleet, clock }: App, question: NearestQuestion) {
  return nearestVehicle(fleet.vehicles(), question, clock.now().getTime(), (vehicle) =>
    seesVehicle(actor, vehicle),
  );
}
