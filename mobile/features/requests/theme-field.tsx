import { textOf } from '@miradouro/domain/language';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/card';
import { RadioGroup, RadioRow } from '../../components/choice-rows';
import { Row } from '../../components/row';
import { Sheet } from '../../components/sheet';
import { useLanguage } from '../../lib/i18n/language';
import { useCatalog } from '../../lib/sync/hooks';
import { usePalette } from '../../lib/theme/palette';
import { themeLook } from '../../lib/theme/theme-look';
import { words } from './words';

interface ThemeFieldProps {
  value: string | null;
  onChange: (themeId: string | null) => void;
}

export function ThemeField({ value, onChange }: ThemeFieldProps): ReactNode {
  const language = useLanguage();
  const palette = usePalette();
  const themes = useCatalog()?.themes ?? [];
  const [choosing, setChoosing] = useState(false);
  const say = words[language];
  const chosen = themes.find(({ id }) => id === value);
  const choose = (themeId: string | null): void => {
    onChange(themeId);
    setChoosing(false);
  };
  return (
    <>
      <Card flush>
        <Row
          {...(chosen ? themeLook(chosen, palette) : { icon: 'view-grid' })}
          title={say.theme}
          detail={chosen ? textOf(chosen, 'name', language) : say.noTheme}
          onPress={() => setChoosing(true)}
        />
      </Card>
      <Sheet visible={choosing} title={say.theme} onClose={() => setChoosing(false)}>
        <RadioGroup label={say.theme}>
          <RadioRow
            icon="view-grid"
            title={say.noTheme}
            checked={!chosen}
            onChange={() => choose(null)}
          />
          {themes.map((theme) => (
            <RadioRow
              key={theme.id}
              {...themeLook(theme, palette)}
              title={textOf(theme, 'name', language)}
              checked={theme === chosen}
              onChange={() => choose(theme.id)}
            />
          ))}
        </RadioGroup>
      </Sheet>
    </>
  );
}
