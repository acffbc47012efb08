import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { RoleGate } from '../../parts/role-gate';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { SoughtList } from './sought-list';
import { StillOutList } from './still-out-list';
import { SwapList } from './swap-list';

const views = ['swaps', 'out', 'missing'] as const;
const lists = { swaps: SwapList, out: StillOutList, missing: SoughtList };

/** The loose ends of a night, for its lead. */
export function FollowUpScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const params = useLocalSearchParams<{ view?: string }>();
  const view = views.find((each) => each === params.view) ?? 'swaps';
  const List = lists[view];
  const title = t('common.section.followUp');

  const toolbar = (
    <Segmented
      label={t('followUp.views')}
      options={views.map((value) => ({ value, label: t(`followUp.view.${value}`) }))}
      value={view}
      onChange={(value) => router.setParams({ view: value })}
    />
  );

  return (
    <RoleGate needs="lead" title={title}>
      <Screen title={title} back="/more" scroll={false} width="wide" toolbar={toolbar}>
        <List />
      </Screen>
    </RoleGate>
  );
}
