import type { ReactNode } from 'react';
import { Card } from '../../components/card';
import type { IconName } from '../../components/icon';
import { Row } from '../../components/row';

interface SearchChoicesProps {
  icon: IconName;
  searches: string[];
  onChoose: (query: string) => void;
}

export function SearchChoices({ icon, searches, onChoose }: SearchChoicesProps): ReactNode {
  return (
    <Card flush>
      {searches.map((query) => (
        <Row key={query} icon={icon} title={query} onPress={() => onChoose(query)} />
      ))}
    </Card>
  );
}
