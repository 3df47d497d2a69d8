import type { ReactNode } from 'react';
import { RadioGroup, RadioRow } from '../../components/choice-rows';
import { Screen } from '../../components/screen';
import { Text } from '../../components/text';
import { useWords } from '../../lib/i18n/language';
import { useChangeSettings, useSettings } from '../../lib/settings/use-settings';
import { words } from './words';

const CHOICES = [
  { appearance: 'system', icon: 'theme-light-dark' },
  { appearance: 'light', icon: 'white-balance-sunny' },
  { appearance: 'dark', icon: 'weather-night' },
] as const;

export function AppearanceScreen(): ReactNode {
  const say = useWords(words);
  const settings = useSettings();
  const change = useChangeSettings();
  return (
    <Screen title={say.appearance} back="/settings" breadcrumb={say.settings}>
      <RadioGroup label={say.appearance}>
        {CHOICES.map(({ appearance, icon }) => (
          <RadioRow
            key={appearance}
            icon={icon}
            title={say.appearances[appearance]}
            detail={appearance === 'system' ? say.followsAppearance : undefined}
            checked={appearance === settings.appearance}
            onChange={() => change({ appearance })}
          />
        ))}
      </RadioGroup>
      <Text variant="small" tone="muted">
        {say.textSize}
      </Text>
    </Screen>
  );
}
