import type { Vehicle } from '@fleet/domain/vehicle';
import { useTranslation } from 'react-i18next';
import type { CommandRun } from '../data/use-command-run';
import { refusalText } from '../i18n/refusal-text';
import { Banner } from '../ui/banner';
import { commandStateLooks } from '../ui/command-look';

const bestToWorst = ['confirmed', 'sent', 'failed'] as const;

/** How the last command went for these vehicles, with Retry for those that failed. */
export function CommandOutcome({
  vehicles,
  run,
}: {
  vehicles: readonly Vehicle[];
  run: CommandRun;
}) {
  const { t } = useTranslation();
  if (run.problem) return <Banner tone="danger" message={refusalText(run.problem)} />;
  if (run.isSending) return <Banner {...commandStateLooks.sent} title={t('scan.run.sending')} />;

  const results = vehicles.flatMap(({ id }) => run.results.get(id) ?? []);
  const tally = bestToWorst
    .map((state) => ({ state, total: results.filter((result) => result.state === state).length }))
    .filter(({ total }) => total > 0);
  const worst = tally.at(-1)?.state;
  if (!run.kind || !worst) return null;

  const command = t(`scan.command.${run.kind}`);
  const failed = results.filter(({ state }) => state === 'failed');
  const failure = failed[0]?.failure;
  const words =
    vehicles.length === 1
      ? {
          title: t('scan.run.ofOne', { command, state: t(`scan.state.${worst}`) }),
          message: failure && refusalText(failure),
        }
      : {
          title: command,
          message: tally
            .map(({ state, total }) => t(`scan.run.tally.${state}`, { total }))
            .join(' · '),
        };
  const retry = () => run.retry(failed.map(({ vehicleId }) => vehicleId));
  return (
    <Banner
      {...commandStateLooks[worst]}
      {...words}
      action={failure && { label: t('scan.run.retry'), onPress: retry }}
    />
  );
}
