import type { ReactNode } from 'react';
import { RadioGroup, RadioRow } from '../../components/choice-rows';
import { Sheet } from '../../components/sheet';
import { useLanguage } from '../../lib/i18n/language';
import type { MonthPickerProps } from './month-picker';
import { monthLabel } from './schedule';
import { words } from './words';

export function MonthPicker({ month, counts, onPick, onClose }: MonthPickerProps): ReactNode {
  const language = useLanguage();
  const say = words[language];
  return (
    <Sheet visible title={say.month} onClose={onClose}>
      <RadioGroup label={say.month}>
        <RadioRow title={say.allMonths} checked={month === null} onChange={() => onPick(null)} />
        {[...counts].map(([choice, count]) => (
          <RadioRow
            key={choice}
            title={monthLabel(choice, language)}
            value={String(count)}
            checked={choice === month}
            onChange={() => onPick(choice)}
          />
        ))}
      </RadioGroup>
    </Sheet>
  );
}
