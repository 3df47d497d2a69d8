'use client';

import { CircleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../../../components/ui/button';
import { Card } from '../../../../../components/ui/card';
import { Table } from '../../../../../components/ui/table';
import { useViewer } from '../../../../../components/viewer';
import type { Problem } from '../../../../../lib/problems';
import { uploadWords } from './words';

const SHOWN_AT_FIRST = 20;

export function ProblemTable({ problems }: { problems: Problem[] }): ReactNode {
  const { language } = useViewer();
  const words = uploadWords[language];
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const title = words.refused(problems.length);
  return (
    <Card>
      <div role="alert" className="flex gap-2.5 border-b border-hairline px-4 py-3">
        <CircleAlert className="mt-0.5 size-4.5 shrink-0 text-failed" />
        <div className="min-w-0">
          <h2 className="font-semibold">{title}</h2>
          <p className="text-sm text-muted">{words.refusedHint}</p>
        </div>
      </div>
      <Table label={title}>
        <thead>
          <tr>
            <th scope="col">{words.file}</th>
            <th scope="col" className="figure">
              {words.row}
            </th>
            <th scope="col" className="w-2/3">
              {words.problem}
            </th>
          </tr>
        </thead>
        <tbody>
          {problems.slice(0, shown).map(({ origin, message }, index) => (
            <tr key={index}>
              <td className="text-muted">{origin?.file}</td>
              <td className="figure font-semibold">{origin?.row}</td>
              <td>{message[language]}</td>
            </tr>
          ))}
        </tbody>
      </Table>
      {problems.length > shown && (
        <Button variant="quiet" className="m-1" onClick={() => setShown(Infinity)}>
          {words.showAll}
        </Button>
      )}
    </Card>
  );
}
