import { RANGES, type Range } from '@miradouro/domain/figures/series';
import { figureWords } from '@miradouro/domain/figures/words';
import type { ReactNode } from 'react';
import { Segmented } from '../../components/segmented';
import { useWords } from '../../lib/i18n/language';
import { words } from './words';

interface RangePickerProps {
  value: Range;
  onChange: (range: Range) => void;
}

export function RangePicker(props: RangePickerProps): ReactNode {
  const say = useWords(words);
  const { ranges } = useWords(figureWords);
  const options = RANGES.map((value) => ({
    value,
    label: say.ranges[value],
    spokenLabel: `${say.ranges[value]}, ${ranges[value].toLowerCase()}`,
  }));
  return <Segmented {...props} label={say.range} options={options} />;
}
