/** Done on a charge task is a claim. The vehicle's own reports are the proof. */
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

export const provingRisePct = 20;
/** After Done, a swap with no rise is called waiting for this long, and then unverified. */
const swapWaitMinutes = 10;
/** A later rise is somebody else's work. */
const riseCountsForMs = minutesToMilliseconds(30);

export type SwapState = 'verified' | 'waiting' | 'unverified';

export interface Swap {
  taskId: string;
  vehicleId: string;
  qrCode: string;
  staffName: string;
  doneAt: string;
  state: SwapState;
  /** The two ends of the rise. Without one, the lowest level and the latest. */
  fromPct: number | null;
  toPct: number | null;
}

interface Evidence {
  doneAt: string;
  /** The level when the task was made. */
  startPct: number | null;
  /** The reports since, oldest first. */
  reports: { ts: string; batteryPct: number | null }[];
}

/** `isFinal` says that no further report can change the verdict. */
export function judgeSwap({ doneAt, startPct, reports }: Evidence) {
  let [fromPct, toPct] = [startPct, startPct];
  let hasReportedSinceDone = false;
  let isFinal = false;

  for (const { ts, batteryPct } of reports) {
    // A vehicle reports 0% while its battery is out. Putting the same one back is no rise.
    if (!batteryPct) continue;
    const sinceDoneMs = Date.parse(ts) - Date.parse(doneAt);
    isFinal = sinceDoneMs > riseCountsForMs;
    // The first report after Done counts however late it is, as the vehicle may have had no signal.
    if (isFinal && hasReportedSinceDone) break;
    hasReportedSinceDone = sinceDoneMs > 0;
    [fromPct, toPct] = [Math.min(fromPct ?? batteryPct, batteryPct), batteryPct];
    if (toPct - fromPct >= provingRisePct) return { fromPct, toPct, verifiedAt: ts, isFinal: true };
  }
  return { fromPct, toPct, verifiedAt: null, isFinal };
}

export function swapState(doneAt: string, isVerified: boolean, nowMs: number): SwapState {
  if (isVerified) return 'verified';
  const isFresh = nowMs - Date.parse(doneAt) < minutesToMilliseconds(swapWaitMinutes);
  return isFresh ? 'waiting' : 'unverified';
}
