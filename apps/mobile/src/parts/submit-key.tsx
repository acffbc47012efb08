import type { Attempt } from '../data/use-attempt';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

interface Props {
  label: string;
  attempt: Attempt;
  onSubmit: () => unknown;
}

/** A form's main key, under whatever went wrong with its last try. */
export function SubmitKey({ label, attempt: { busy, problem }, onSubmit }: Props) {
  return (
    <>
      {problem && <Banner tone="danger" message={problem} />}
      <Button kind="trigger" label={label} busy={busy} onPress={onSubmit} />
    </>
  );
}
