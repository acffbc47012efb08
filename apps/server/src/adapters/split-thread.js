// Starts the thread when the server runs from source. The build compiles split-worker.ts instead.
import { tsImport } from 'tsx/esm/api';

await tsImport('./split-worker.ts', import.meta.url);
