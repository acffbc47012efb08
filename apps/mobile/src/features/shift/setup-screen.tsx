import { refusalOfInput } from '@fleet/domain/invalid-input';
import {
  maxShiftStops,
  shiftRequestSchema,
  totalCapacity,
  type ShiftPlan,
} from '@fleet/domain/shift';
import { useRouter } from 'expo-router';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../data/root';
import { useAttempt } from '../../data/use-attempt';
import { refusalText } from '../../i18n/refusal-text';
import { PlaceChips } from '../../parts/place-chips';
import { QueryView } from '../../parts/query-view';
import { SubmitKey } from '../../parts/submit-key';
import { FieldError } from '../../ui/field-error';
import { Screen } from '../../ui/screen';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { CrewsPanel, WorkPanel } from './setup-panels';
import type { Setup } from './use-setup';

interface Props {
  setup: Setup;
  onPlanned: (plan: ShiftPlan) => void;
}

export function SetupScreen({ setup, onPlanned }: Props) {
  const { t } = useTranslation();
  const router = useRouter();
  const hasWork = setup.types.length > 0;

  return (
    <Screen
      title={t('common.section.shift')}
      toolbar={<PlaceChips filter={setup.request} onChange={setup.setPlace} />}
      footer={hasWork && <PlanKey setup={setup} onPlanned={onPlanned} />}
    >
      <QueryView query={setup.query}>
        {() =>
          hasWork ? (
            <>
              <WorkPanel setup={setup} />
              <CrewsPanel setup={setup} />
            </>
          ) : (
            <EmptyState
              icon={ListChecks}
              title={t('shift.noWork.title')}
              message={t('shift.noWork.message')}
              action={{ label: t('common.section.rules'), onPress: () => router.push('/rules') }}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function PlanKey({ setup, onPlanned }: Props) {
  const { t } = useTranslation();
  const { api } = useClient();
  const attempt = useAttempt();
  const { data: request, error } = shiftRequestSchema.safeParse(setup.request);

  return (
    <>
      {request ? (
        <Text variant="small" tone="inkMuted" centered>
          {t('shift.load', {
            tasks: t('shift.tasks', { count: setup.taskCount }),
            stops: t('shift.stops', {
              count: Math.min(totalCapacity(request.crews), maxShiftStops),
            }),
          })}
        </Text>
      ) : (
        <FieldError message={refusalText(refusalOfInput(error))} />
      )}
      <SubmitKey
        label={t(attempt.busy ? 'shift.planning' : 'shift.plan')}
        attempt={attempt}
        onSubmit={() => {
          if (request) attempt.run(() => api.shift.plan.mutate(request).then(onPlanned));
        }}
      />
    </>
  );
}
