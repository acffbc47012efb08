import { parentPort, workerData } from 'node:worker_threads';
import { splitShift, type ShiftWork } from '@fleet/domain/shift-split';

parentPort?.postMessage(splitShift(workerData as ShiftWork));
