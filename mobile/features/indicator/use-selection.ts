import {
  readSelection,
  selectionParameters,
  type Selection,
} from '@miradouro/domain/figures/selection';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

/** A new address redraws every navigator and link, so it waits until the chart has been drawn. */
const ADDRESS_DELAY_MS = 100;

/** The range and view, kept in the address so that a link or a reload shows the same thing. */
export function useSelection(): [Selection, (changes: Partial<Selection>) => void] {
  const navigation = useNavigation<{ setParams: (parameters: object) => void }>();
  const inAddress = useShallow(readSelection)(useLocalSearchParams());
  const [choice, setChoice] = useState<{ over: Selection; chosen: Selection }>();
  const pending = choice?.over === inAddress ? choice.chosen : null;
  const selection = useShallow(readSelection)(pending ?? inAddress);

  useEffect(() => {
    if (!pending) return;
    const timer = setTimeout(
      () => navigation.setParams(selectionParameters(pending)),
      ADDRESS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [navigation, pending]);

  return [
    selection,
    (changes) => setChoice({ over: inAddress, chosen: { ...selection, ...changes } }),
  ];
}
