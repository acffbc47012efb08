import type { Reading } from '@fleet/domain/telemetry-message';
import { sql } from 'kysely';
import type { App } from '../../app';
import type { Actor } from '../../core/actor';
import type { Database } from '../../db/connect';

const maxUnregisteredDevices = 1000;

/** Devices that report but belong to no vehicle, the last heard first. */
export function listUnregistered(_admin: Actor, { db }: App) {
  return db
    .selectFrom('unregisteredDevices')
    .leftJoin('vehicles', (join) =>
      join.onRef('iotDeviceId', '=', 'deviceId').on('retiredAt', 'is', null),
    )
    .selectAll('unregisteredDevices')
    .where('vehicles.id', 'is', null)
    .orderBy('lastSeenAt', 'desc')
    .orderBy('deviceId')
    .execute();
}

/** Two servers cannot deadlock here: rows are written in order, and the trim waits for none. */
export async function noteUnregistered(tx: Database, readings: Reading[], now: Date) {
  const latest = new Map(readings.map((reading) => [reading.deviceId, reading]));
  const devices = [...latest.values()]
    .slice(-maxUnregisteredDevices)
    .sort((a, b) => (a.deviceId < b.deviceId ? -1 : 1));
  await sql`
    insert into unregistered_devices as known
      (device_id, lat, lon, battery_pct, first_seen_at, last_seen_at)
    select *, ${now}::timestamptz, ${now}::timestamptz
    from json_to_recordset(${JSON.stringify(devices)})
      as heard ("deviceId" text, lat float8, lon float8, "batteryPct" smallint)
    on conflict (device_id) do update set
      last_seen_at = excluded.last_seen_at,
      lat = coalesce(excluded.lat, known.lat),
      lon = coalesce(excluded.lon, known.lon),
      battery_pct = coalesce(excluded.battery_pct, known.battery_pct)
  `.execute(tx);
  await sql`
    delete from unregistered_devices where device_id in (
      select device_id from unregistered_devices
      where device_id in (
        select device_id from unregistered_devices
        order by last_seen_at desc offset ${maxUnregisteredDevices}
      )
      for update skip locked
    )
  `.execute(tx);
}
