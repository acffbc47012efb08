import { subHours } from 'date-fns/subHours';
import type { App } from '../../app';
import type { Job } from '../../core/jobs';
import { transaction } from '../../db/transaction';

const keptHours = 24;

/**
 * Removes photos whose report never came. A queued report loses nothing by it: the phone keeps its
 * photos until the report is accepted, and before each try it sends whichever the server lacks.
 */
export const removeOrphanPhotos: Job = {
  name: 'remove-orphan-photos',
  schedule: '25 * * * *',
  async run(app) {
    const cutOff = subHours(app.clock.now(), keptHours).toISOString();
    // Committed first, so that after a crash no row vouches for a file that is gone.
    const orphans = await app.db
      .updateTable('photos')
      .set({ stored: false })
      .where('reportId', 'is', null)
      .where('wantedAt', '<', cutOff)
      .returning('id')
      .execute();
    for (const { id } of orphans) await removeUnlessWanted(app, id, cutOff);
  },
};

/** An upload of the same photo waits for the row, and then stores it under a new name. */
function removeUnlessWanted({ db, photoStore }: App, id: string, cutOff: string) {
  return transaction(db, async (tx) => {
    const photo = await tx
      .deleteFrom('photos')
      .where('id', '=', id)
      .where('wantedAt', '<', cutOff)
      .returning('storageId')
      .executeTakeFirst();
    if (photo) await photoStore.remove(photo.storageId);
  });
}
