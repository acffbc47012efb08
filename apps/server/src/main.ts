import { fileURLToPath } from 'node:url';
import { realPorts } from './adapters/index';
import { readSettings, settings, type Config } from './config';
import { exitWithAdvice } from './core/advice';
import { createServer } from './server';

try {
  const config: Config = {
    ...readSettings(settings, process.env),
    tokenIssuer: 'fleet',
    webRoot: fileURLToPath(new URL('../../mobile/dist/web', import.meta.url)),
  };
  const { http } = await createServer(config, (db) => realPorts(config, db));
  await http.listen({ host: config.HOST, port: config.PORT });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void http.close());
} catch (error) {
  exitWithAdvice(error);
}
