import type { Database } from '../../db/connect';

/** Newest first, by when the work was done. */
export function selectStatusChanges(db: Database, vehicleId: string) {
  return db
    .selectFrom('statusChanges')
    .leftJoin('staff', 'staff.id', 'statusChanges.staffId')
    .leftJoin('staff as receiver', 'receiver.id', 'statusChanges.receiverId')
    .where('statusChanges.vehicleId', '=', vehicleId)
    .select([
      'statusChanges.id',
      'statusChanges.vehicleId',
      'statusChanges.from',
      'statusChanges.to',
      'statusChanges.cause',
      'statusChanges.staffId',
      'staff.displayName as staffName',
      'statusChanges.note',
      'statusChanges.at',
      'statusChanges.receivedAt',
      'statusChanges.superseded',
      'statusChanges.movedTo',
      'receiver.displayName as receiverName',
      'statusChanges.lat',
      'statusChanges.lon',
      'statusChanges.batteryPct',
    ])
    .orderBy('statusChanges.at', 'desc')
    .orderBy('statusChanges.id', 'desc');
}
