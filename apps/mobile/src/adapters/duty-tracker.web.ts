import type { DutyTracker } from '../ports';
import { foregroundDutyTracker } from './foreground-duty-tracker';
import { locator } from './locator';

export function dutyTracker(): DutyTracker {
  return foregroundDutyTracker(locator);
}
