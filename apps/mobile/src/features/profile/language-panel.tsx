import { useTranslation } from 'react-i18next';
import { followDevice, useLanguageChoice } from '../../data/use-language-choice';
import { languages } from '../../i18n/languages';
import { Panel } from '../../ui/panel';
import { Segmented } from '../../ui/segmented';

export function LanguagePanel() {
  const { t } = useTranslation();
  const { choice, choose } = useLanguageChoice();
  const title = t('profile.language.title');
  const options = [
    { value: followDevice, label: t('profile.language.device') },
    ...languages.map(({ code, name }) => ({ value: code, label: name })),
  ];
  return (
    <Panel title={title}>
      <Segmented label={title} options={options} value={choice} onChange={choose} />
    </Panel>
  );
}
