import { textOf } from '@miradouro/domain/language';
import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import { CheckboxRow } from '../../components/choice-rows';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { usePalette } from '../../lib/theme/palette';
import { themeLook } from '../../lib/theme/theme-look';

interface ThemeChoicesProps {
  chosen: readonly string[];
  onChange: (themeId: string, checked: boolean) => void;
  counts?: ReadonlyMap<string, number>;
  Choice?: typeof CheckboxRow;
}

/** Every theme, of which any number may be chosen. */
export function ThemeChoices({
  chosen,
  onChange,
  counts,
  Choice = CheckboxRow,
}: ThemeChoicesProps): ReactNode {
  const language = useLanguage();
  const palette = usePalette();
  return (
    <Card flush>
      {useCatalog()?.themes.map((theme) => (
        <Choice
          key={theme.id}
          {...themeLook(theme, palette)}
          title={textOf(theme, 'name', language)}
          value={counts && String(counts.get(theme.id) ?? 0)}
          checked={chosen.includes(theme.id)}
          onChange={(checked) => onChange(theme.id, checked)}
        />
      ))}
    </Card>
  );
}
