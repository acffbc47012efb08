import { byId } from '@fleet/domain/fields';
import { newUnitSchema, unitChangeSchema } from '@fleet/domain/unit-input';
import { leadProcedure, router, run, staffProcedure } from '../../core/procedures';
import { createUnit, deleteUnit, listUnits, updateUnit } from './service';

export const unitsRouter = router({
  list: staffProcedure.query(run(listUnits)),
  create: leadProcedure.input(newUnitSchema).mutation(run(createUnit)),
  update: leadProcedure.input(unitChangeSchema).mutation(run(updateUnit)),
  delete: leadProcedure.input(byId).mutation(run(deleteUnit)),
});
