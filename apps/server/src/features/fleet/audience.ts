import type { Vehicle } from '@fleet/domain/vehicle';
import type { Actor } from '../../core/actor';
import { tagsOfActor, tagsOfVehicle } from '../../core/scope';

/** Finds those who see a vehicle, so that a change costs nothing for all who do not. */
export class Audience<Member> {
  private readonly actors = new Map<Member, Actor>();
  private readonly byTag = new Map<string, Set<Member>>();

  /** Call it again whenever the member's access may have changed. */
  join(member: Member, actor: Actor): void {
    if (this.actors.get(member) === actor) return;
    this.leave(member);
    this.actors.set(member, actor);
    for (const tag of tagsOfActor(actor)) {
      this.byTag.set(tag, (this.byTag.get(tag) ?? new Set<Member>()).add(member));
    }
  }

  leave(member: Member): void {
    const actor = this.actors.get(member);
    this.actors.delete(member);
    for (const tag of actor ? tagsOfActor(actor) : []) {
      const members = this.byTag.get(tag);
      members?.delete(member);
      if (members?.size === 0) this.byTag.delete(tag);
    }
  }

  /** A member who sees the vehicle for two reasons is told twice. */
  tell(vehicle: Vehicle, tell: (member: Member) => void): void {
    if (this.actors.size === 0) return;
    for (const tag of tagsOfVehicle(vehicle)) this.byTag.get(tag)?.forEach(tell);
  }
}
