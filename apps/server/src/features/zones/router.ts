import { byId } from '@fleet/domain/fields';
import { newZoneSchema, zoneChangeSchema } from '@fleet/domain/zone-input';
import { leadProcedure, router, run, staffProcedure } from '../../core/procedures';
import { createZone, deleteZone, listZones, stampZones, updateZone } from './service';

export const zonesRouter = router({
  list: staffProcedure.query(run(listZones)),
  stamp: staffProcedure.query(run(stampZones)),
  create: leadProcedure.input(newZoneSchema).mutation(run(createZone)),
  update: leadProcedure.input(zoneChangeSchema).mutation(run(updateZone)),
  delete: leadProcedure.input(byId).mutation(run(deleteZone)),
});
