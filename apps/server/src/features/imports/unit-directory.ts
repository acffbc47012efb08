import { refuse, type Refusal } from '@fleet/domain/refusal';
import { caseless } from '@fleet/domain/spelling';
import type { Unit } from '@fleet/domain/unit';
import { quoted } from './readers/reading';
import { oneLine } from './readers/text';

const keyOf = (label: string) => caseless(oneLine(label)).replace(/ ?\/ ?/g, '/');

/** How files name units: by name, as "Parent / Name" where two share one, or by id. */
export class UnitDirectory {
  private readonly byId: Map<string | null, Unit>;
  private readonly byLabel = new Map<string, Unit[]>();
  private readonly plainestLabels: Map<string | null, string>;

  constructor(units: Unit[]) {
    this.byId = new Map(units.map((unit) => [unit.id, unit]));
    for (const unit of units) {
      for (const key of this.labelsFor(unit).map(keyOf)) {
        this.byLabel.set(key, [...(this.byLabel.get(key) ?? []), unit]);
      }
    }
    const isUnique = (label: string) => this.byLabel.get(keyOf(label))?.length === 1;
    this.plainestLabels = new Map(
      units.map((unit) => [unit.id, this.labelsFor(unit).find(isUnique) ?? unit.id]),
    );
  }

  find(label: string): Unit | Refusal {
    const named = this.byLabel.get(keyOf(label)) ?? [];
    if (named.length > 1) {
      const choices = named.map(({ id }) => this.labelOf(id)).join(', ');
      return refuse('unitAmbiguous', { name: label, choices });
    }
    return named[0] ?? this.byId.get(label) ?? refuse('unitUnknown', { name: quoted(label) });
  }

  /** The plainest label that finds this unit again. */
  labelOf(id: string | null): string | undefined {
    return this.plainestLabels.get(id);
  }

  private labelsFor({ name, parentUnitId }: Unit): string[] {
    const parent = this.byId.get(parentUnitId);
    return parent ? [name, `${parent.name} / ${name}`] : [name];
  }
}
