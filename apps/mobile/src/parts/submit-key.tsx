import type { LucideIcon } from 'lucide-react-native';
import type { Attempt } from '../data/use-attempt';
import { ProblemBanner } from '../ui/banner';
import { Button } from '../ui/button';

interface Props {
  label: string;
  icon?: LucideIcon;
  disabled?: boolean;
  attempt: Pick<Attempt, 'busy' | 'problem'>;
  onSubmit: () => unknown;
}

/** A form's main key, under whatever went wrong with its last try. */
export function SubmitKey({ attempt: { busy, problem }, onSubmit, ...key }: Props) {
  return (
    <>
      <ProblemBanner problem={problem} />
      <Button {...key} kind="trigger" busy={busy} onPress={onSubmit} />
    </>
  );
}
