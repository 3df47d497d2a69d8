'use client';

import { Contrast, Languages } from 'lucide-react';
import { useTheme } from 'next-themes';
import { useRouter } from 'next/navigation';
import type { ReactNode } from 'react';
import { LANGUAGE_COOKIE } from '../../lib/desk/language';
import { Button } from '../ui/button';
import { useViewer, useWords } from '../viewer';
import { shellWords } from './words';

const YEAR_IN_SECONDS = 365 * 24 * 60 * 60;
const OTHER_LANGUAGE = {
  pt: { code: 'en', name: 'English' },
  en: { code: 'pt', name: 'Português' },
};

export function Preferences(): ReactNode {
  const words = useWords(shellWords);
  const other = OTHER_LANGUAGE[useViewer().language];
  const router = useRouter();
  const { resolvedTheme, systemTheme, setTheme } = useTheme();

  function switchLanguage(): void {
    document.cookie = `${LANGUAGE_COOKIE}=${other.code}; path=/admin; max-age=${YEAR_IN_SECONDS}; samesite=lax`;
    router.refresh();
  }

  function switchAppearance(): void {
    const wanted = resolvedTheme === 'dark' ? 'light' : 'dark';
    setTheme(wanted === systemTheme ? 'system' : wanted);
  }

  return (
    <>
      <Button lang={other.code} onClick={switchLanguage}>
        <Languages />
        {other.name}
      </Button>
      <Button
        aria-label={words.appearance}
        title={words.appearance}
        className="px-0"
        onClick={switchAppearance}
      >
        <Contrast />
      </Button>
    </>
  );
}
