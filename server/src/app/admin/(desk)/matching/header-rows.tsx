import { Rows3 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../../components/ui/button';
import { Card } from '../../../../components/ui/card';
import { Pill } from '../../../../components/ui/pill';
import { Table } from '../../../../components/ui/table';
import { useWords } from '../../../../components/viewer';
import type { UnclearSheet } from '../../../../lib/sources/series-preview';
import { matchingWords } from './words';

export interface RowRange {
  first: number;
  last: number;
}

interface HeaderRowsProps {
  sheet: UnclearSheet;
  pointed?: RowRange;
  understood: boolean;
  /** Whether nothing can be chosen until this is answered. */
  urgent: boolean;
  onPoint: (rows: RowRange) => void;
}

/** A header's rows are next to each other, so a tick takes in the rows between. */
function toggled(range: RowRange | undefined, row: number): RowRange | undefined {
  if (!range) return { first: row, last: row };
  const { first, last } = range;
  if (row < first || row > last) return { first: Math.min(first, row), last: Math.max(last, row) };
  if (first === last) return undefined;
  return row === first ? { first: row + 1, last } : { first, last: row - 1 };
}

export function HeaderRows({
  sheet,
  pointed,
  understood,
  urgent,
  onPoint,
}: HeaderRowsProps): ReactNode {
  const words = useWords(matchingWords);
  const [range, setRange] = useState(pointed);
  const title = [words.headerRows, sheet.sheet].filter(Boolean).join(': ');
  const width = Math.max(...sheet.rows.map((cells) => cells.length));
  const trouble = pointed ? words.stillUnclear : words.unclear;
  const state = (
    <Pill tone={understood ? 'good' : 'waiting'}>{understood ? words.understood : trouble}</Pill>
  );
  return (
    <Card title={title} icon={Rows3} aside={<span role="status">{state}</span>}>
      <details open={urgent}>
        <summary className="cursor-pointer px-4 py-3 text-sm -outline-offset-2">
          {understood ? words.changeHeader : words.headerHint}
        </summary>
        <Table label={title}>
          <tbody>
            {sheet.rows.map((cells, index) => {
              const row = index + 1;
              return (
                cells.length > 0 && (
                  <tr
                    key={row}
                    className="relative whitespace-nowrap hover:bg-raised/50 has-checked:bg-raised has-checked:font-semibold"
                  >
                    <th scope="row" className="w-0">
                      <label className="flex min-h-6 cursor-pointer items-center gap-3 text-muted after:absolute after:inset-0">
                        <input
                          type="checkbox"
                          checked={range !== undefined && row >= range.first && row <= range.last}
                          onChange={() => setRange(toggled(range, row))}
                          className="z-1 size-4.5 accent-accent"
                        />
                        {words.row(row)}
                      </label>
                    </th>
                    {Array.from({ length: width }, (_, column) => (
                      <td key={column}>{cells[column]}</td>
                    ))}
                  </tr>
                )
              );
            })}
          </tbody>
        </Table>
        <div className="flex flex-wrap items-center gap-3 border-t border-hairline p-4">
          <Button
            variant={urgent ? 'primary' : 'secondary'}
            disabled={!range}
            onClick={() => range && onPoint(range)}
          >
            {words.useRows}
          </Button>
          <p className="text-sm text-muted">{words.masked}</p>
        </div>
      </details>
    </Card>
  );
}
