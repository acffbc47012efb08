import type { CommandFailure, CommandKind, CommandState } from '@fleet/domain/command';
import type { VehicleStatus } from '@fleet/domain/vehicle';
import type { Generated } from 'kysely';
import type { Instant, Json } from './columns';

export interface CommandsTables {
  commands: {
    id: Generated<string>;
    kind: CommandKind;
    payload: VehicleStatus | null;
    staffId: string;
    createdAt: Instant;
    expiresAt: Instant;
  };
  commandResults: {
    commandId: string;
    /** As it was asked for, so it may name no vehicle. */
    vehicleId: string;
    order: number;
    /** The device that the vehicle had then. Null if the sender could see no such vehicle. */
    deviceId: string | null;
    state: CommandState;
    failure: Json<CommandFailure> | null;
    /** When any server is to send it to the IoT platform again. Null once there is no need. */
    nextTryAt: Instant | null;
    /** Also set by a late acknowledgement, which leaves the state as it is. */
    acknowledgedAt: Instant | null;
    acknowledgedOk: boolean | null;
  };
}
