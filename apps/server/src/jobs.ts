import type { Job } from './core/jobs';
import { forgetScopeExits } from './core/scope-exits-job';

export const jobs: Job[] = [forgetScopeExits];
