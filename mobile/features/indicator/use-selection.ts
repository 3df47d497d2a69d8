import {
  readSelection,
  selectionParameters,
  type Selection,
} from '@miradouro/domain/figures/selection';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

/** The range and view, kept in the address so that a link or a reload shows the same thing. */
export function useSelection(): [Selection, (changes: Partial<Selection>) => void] {
  const { range, view, base, chart } = useLocalSearchParams();
  const selection = useMemo(
    () => readSelection({ range, view, base, chart }),
    [range, view, base, chart],
  );
  return [
    selection,
    (changes) => router.setParams(selectionParameters({ ...selection, ...changes })),
  ];
}
