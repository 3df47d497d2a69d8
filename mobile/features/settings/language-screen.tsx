import { LANGUAGES } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { RadioGroup, RadioRow } from '../../components/choice-rows';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { useChangeSettings, useSettings } from '../../lib/settings/use-settings';
import { words } from './words';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageScreen(): ReactNode {
  const say = useWords(words);
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <Screen title={say.language} back="/settings" breadcrumb={say.settings}>
      <RadioGroup label={say.language}>
        {CHOICES.map((language) => (
          <RadioRow
            key={language}
            title={say.languages[language]}
            detail={language === 'system' ? say.followsLanguage : undefined}
            checked={language === settings.language}
            onChange={() => change({ language })}
          />
        ))}
      </RadioGroup>
      <Text variant="small" tone="muted">
        {say.fallback}
      </Text>
    </Screen>
  );
}
