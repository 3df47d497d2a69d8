import type { Theme } from '@miradouro/domain/api/catalog';
import { textOf } from '@miradouro/domain/language';
import { memo, type ReactNode } from 'react';
import { Card } from '../../components/card';
import { CheckboxRow } from '../../components/choice-rows';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { usePalette } from '../../lib/theme/palette';
import { themeLook } from '../../lib/theme/theme-look';

interface ChoiceProps {
  onChange: (themeId: string, checked: boolean) => void;
  Choice?: typeof CheckboxRow;
}

const ThemeChoice = memo(function ThemeChoice({
  theme,
  count,
  checked,
  onChange,
  Choice = CheckboxRow,
}: ChoiceProps & { theme: Theme; count?: number; checked: boolean }): ReactNode {
  return (
    <Choice
      {...themeLook(theme, usePalette())}
      title={textOf(theme, 'name', useLanguage())}
      value={count?.toString()}
      checked={checked}
      onChange={(next) => onChange(theme.id, next)}
    />
  );
});

interface ThemeChoicesProps extends ChoiceProps {
  chosen: readonly string[];
  counts?: ReadonlyMap<string, number>;
}

/** Every theme, of which any number may be chosen. */
export function ThemeChoices({ chosen, counts, ...choice }: ThemeChoicesProps): ReactNode {
  return (
    <Card flush>
      {useCatalog()?.themes.map((theme) => (
        <ThemeChoice
          key={theme.id}
          {...choice}
          theme={theme}
          count={counts && (counts.get(theme.id) ?? 0)}
          checked={chosen.includes(theme.id)}
        />
      ))}
    </Card>
  );
}
