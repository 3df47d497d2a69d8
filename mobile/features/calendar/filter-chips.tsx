import { useCallback, useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { Chip, ChipRow } from '../../components/chip';
import { Sheet } from '../../components/sheet';
import { useLanguage } from '../../lib/i18n/language';
import type { Filtered, Filters } from './filters';
import { MonthPicker } from './month-picker';
import { monthLabel } from './schedule';
import { ThemeChoices } from './theme-choices';
import { words } from './words';

interface FilterChipsProps {
  filters: Filters;
  filtered: Filtered;
  onChange: (change: (old: Filters) => Filters) => void;
}

export function FilterChips({ filters, filtered, onChange }: FilterChipsProps): ReactNode {
  const language = useLanguage();
  const [picking, setPicking] = useState<'month' | 'themes' | null>(null);
  const say = words[language];
  const { month, themeIds } = filters;
  const close = (): void => setPicking(null);
  const pickMonth = (picked: string | null): void => {
    close();
    onChange((old) => ({ ...old, month: picked }));
  };
  const pickTheme = useCallback(
    (id: string, checked: boolean): void =>
      onChange((old) => {
        const others = old.themeIds.filter((other) => other !== id);
        return { ...old, themeIds: checked ? [...others, id] : others };
      }),
    [onChange],
  );
  const themeActions = (
    <>
      <Button
        wide
        kind="primary"
        label={say.show(say.releaseCount(filtered.entries.length))}
        onPress={close}
      />
      <Button
        wide
        kind="text"
        label={say.allThemes}
        onPress={() => onChange((old) => ({ ...old, themeIds: [] }))}
      />
    </>
  );

  return (
    <ChipRow>
      <Chip
        icon="calendar-month"
        trailingIcon="chevron-down"
        label={month ? monthLabel(month, language) : say.allMonths}
        selected={month !== null}
        onPress={() => setPicking('month')}
      />
      <Chip
        trailingIcon="chevron-down"
        label={themeIds.length > 0 ? say.themes : say.allThemes}
        count={themeIds.length || undefined}
        selected={themeIds.length > 0}
        onPress={() => setPicking('themes')}
      />
      {picking === 'month' && (
        <MonthPicker
          month={month}
          counts={filtered.monthCounts}
          onPick={pickMonth}
          onClose={close}
        />
      )}
      <Sheet
        visible={picking === 'themes'}
        title={say.themes}
        onClose={close}
        footer={themeActions}
      >
        <ThemeChoices chosen={themeIds} counts={filtered.themeCounts} onChange={pickTheme} />
      </Sheet>
    </ChipRow>
  );
}
