'use client';

import type { Language, Translated } from '@miradouro/domain/language';
import { createContext, use, type ReactNode } from 'react';

interface Viewer {
  language: Language;
  canPublish: boolean;
}

const ViewerContext = createContext<Viewer>({ language: 'pt', canPublish: false });

export function ViewerProvider({
  children,
  ...viewer
}: Viewer & { children: ReactNode }): ReactNode {
  return <ViewerContext value={viewer}>{children}</ViewerContext>;
}

export function useViewer(): Viewer {
  return use(ViewerContext);
}

export function useWords<T>(words: Translated<T>): T {
  return words[useViewer().language];
}
