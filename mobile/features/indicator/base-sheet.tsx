import {
  formatPart,
  partOf,
  periodicityOf,
  formatPeriod,
  yearOf,
} from '@miradouro/domain/figures/period';
import { figureWords } from '@miradouro/domain/figures/words';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/button';
import { Chip, ChipRow } from '../../components/chip';
import { Section } from '../../components/section';
import { Sheet } from '../../components/sheet';
import { useLanguage } from '../../lib/i18n/language';
import { words } from './words';

interface BaseSheetProps {
  /** The periods that an index can start from, oldest first. */
  bases: string[];
  value: string;
  onChoose: (base: string) => void;
  onClose: () => void;
}

/** Picks the period that an index sets to 100: a year, and its month or quarter if it has any. */
export function BaseSheet({ bases, value, onChoose, onClose }: BaseSheetProps): ReactNode {
  const language = useLanguage();
  const say = words[language];
  const { parts } = figureWords[language];
  const [draft, setDraft] = useState(value);
  const periodicity = periodicityOf(value);
  const hasParts = periodicity !== 'annual';
  const basesIn = (year: number): string[] => bases.filter((base) => yearOf(base) === year);

  const chooseYear = (year: number): void => {
    const [first = draft, ...others] = basesIn(year);
    const samePart = others.find((base) => partOf(base) === partOf(draft));
    (hasParts ? setDraft : onChoose)(samePart ?? first);
  };
  const confirm = hasParts && (
    <Button
      wide
      kind="primary"
      label={say.startFrom(formatPeriod(draft, language))}
      onPress={() => onChoose(draft)}
    />
  );

  return (
    <Sheet visible title={say.baseTitle} onClose={onClose} footer={confirm}>
      {hasParts && (
        <Section title={parts[periodicity]}>
          <ChipRow>
            {basesIn(yearOf(draft)).map((base) => (
              <Chip
                key={partOf(base)}
                label={formatPart(periodicity, partOf(base), language)}
                selected={base === draft}
                onPress={() => setDraft(base)}
              />
            ))}
          </ChipRow>
        </Section>
      )}
      <Section title={parts.annual}>
        <ChipRow>
          {[...new Set(bases.map(yearOf))].reverse().map((year) => (
            <Chip
              key={year}
              label={String(year)}
              selected={year === yearOf(draft)}
              onPress={() => chooseYear(year)}
            />
          ))}
        </ChipRow>
      </Section>
    </Sheet>
  );
}
