import { fileURLToPath } from 'node:url';
import { SettingsError } from '@fleet/server/config';
import { exitWithAdvice } from '@fleet/server/core/advice';
import type { Mail } from '@fleet/server/ports';
import { Command, Option } from 'commander';
import { baseMapSettings } from './base-map/routes';
import { finishLoading } from './city/load-city';
import { realCity } from './city/real-city';
import { sampletown } from './city/sampletown';
import { devConfig, lanUrl, listeningAddress } from './dev-config';
import { prepareDatabase } from './dev-database';
import { createDevServer } from './dev-server';
import { Metro } from './metro';
import { catchMail } from './stand-ins/mail-catcher';

interface Options {
  app?: true;
  built?: true;
  lan?: true;
  empty?: true;
  zones?: string;
  fleet?: string;
}

const builtApp = fileURLToPath(new URL('../../apps/mobile/dist/web', import.meta.url));

async function chooseCity({ empty, zones, fleet }: Options) {
  if (zones && fleet) return realCity({ zones, fleet });
  if (zones ?? fleet) throw new SettingsError('Give --zones and --fleet together.');
  return empty ? undefined : sampletown();
}

async function develop(options: Options): Promise<void> {
  // First of all, so that a second run stops before it touches the first one's database.
  const address = await listeningAddress(options.lan ?? false);
  const city = await chooseCity(options);
  const database = await prepareDatabase(city);

  const mails: Mail[] = [];
  const mailCatcher = await catchMail((mail) => {
    mails.unshift(mail);
    console.log(`\nMail to ${mail.to}: ${mail.subject}\n${mail.text}`);
  });
  const config = devConfig({ ...address, DATABASE_URL: database.url }, database.name, {
    SMTP_URL: mailCatcher.url,
    ...(city?.town && !process.env.MAP_STYLE_URL && baseMapSettings),
  });

  const metro = options.app && (await Metro.start(lanUrl(config)));
  const webRoot = options.built && builtApp;
  const { app, http, simulator } = await createDevServer({ ...config, webRoot }, city, mails);
  await metro?.serveThrough(http);
  await http.listen({ host: config.HOST, port: config.PORT });

  async function bringCityToLife() {
    await simulator?.catchUp();
    await city?.furnish?.(app, database.isLoading);
    if (database.isLoading) await finishLoading(app.db);
  }
  if (database.isLoading) console.log(`Loading the city into ${database.name}. This happens once.`);
  if (metro) console.log('Bundling the app. The first time takes a minute or two.');
  await Promise.all([bringCityToLife(), metro?.bundleForWeb()]);

  console.log(`\nReady at ${config.PUBLIC_URL}`);
  if (options.lan) console.log(`In a phone's development build, open ${lanUrl(config)}`);
  if (!city) {
    // An address that was given is set already, and may hold a password.
    const setting = process.env.DATABASE_URL ? '' : `DATABASE_URL='${database.url}' `;
    console.log(`Nothing is loaded into ${database.name}. This makes the first admin:`);
    console.log(`  ${setting}npm run fleet -- admin add EMAIL --name NAME`);
  }
  console.log('Ctrl-C stops everything.');
  await simulator?.run();
}

// Whatever was acknowledged is committed, so there is nothing to wait for.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

await new Command('npm run dev --')
  .description('Run the server with stand-ins for all that is outside it, on a simulated city.')
  .option('--app', 'serve the app too')
  .addOption(new Option('--built', 'serve the app that `npm run build` made').conflicts('app'))
  .option('--lan', 'let phones on this network connect; anyone on it can then sign in')
  .option('--zones <file>', "a real city's zones, in any format that can be imported")
  .option('--fleet <file>', "that city's vehicles, as a GBFS snapshot")
  .addOption(
    new Option('--empty', 'load no data and run no simulator').conflicts(['zones', 'fleet']),
  )
  .action(develop)
  .parseAsync()
  .catch(exitWithAdvice);
