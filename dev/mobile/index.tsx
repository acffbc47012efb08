import { realPorts } from '@fleet/mobile/src/adapters/index';
import { start } from '@fleet/mobile/src/start';

start(realPorts());
