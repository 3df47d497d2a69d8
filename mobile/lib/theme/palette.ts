import { palettes, type Palette, type Scheme } from '@miradouro/domain/design/tokens';
import { createContext, use } from 'react';

export const SchemeContext = createContext<Scheme>('light');

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function usePalette(): Palette {
  return palettes[useScheme()];
}
