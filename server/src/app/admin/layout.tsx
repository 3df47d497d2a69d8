import type { Metadata } from 'next';
import { ThemeProvider } from 'next-themes';
import localFont from 'next/font/local';
import { headers } from 'next/headers';
import type { ReactNode } from 'react';
import { Toaster } from 'sonner';
import { TOKEN_STYLES } from '../../components/shell/token-styles';
import { ViewerProvider } from '../../components/viewer';
import { commonWords } from '../../components/words';
import { NONCE_HEADER } from '../../lib/http/nonce';
import { visitorLanguage } from '../../lib/staff/visitor';
import './desk.css';

const inter = localFont({
  src: '../../../../node_modules/@fontsource-variable/inter/files/inter-latin-wght-normal.woff2',
  weight: '100 900',
  variable: '--inter',
});
const sourceSerif = localFont({
  src: '../../../../node_modules/@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2',
  weight: '600',
  variable: '--sourceSerif',
});

export const metadata: Metadata = { robots: { index: false } };

export default async function DeskDocument({
  children,
}: {
  children: ReactNode;
}): Promise<ReactNode> {
  const language = await visitorLanguage();
  const nonce = (await headers()).get(NONCE_HEADER) ?? undefined;
  return (
    <html
      lang={language}
      className={`${inter.variable} ${sourceSerif.variable}`}
      suppressHydrationWarning
    >
      <head>
        {/* Not in the metadata, which is streamed too late to stop a call for /favicon.ico. */}
        <link rel="icon" href="/favicon.svg" />
        <style>{TOKEN_STYLES}</style>
      </head>
      <body>
        <ThemeProvider
          nonce={nonce}
          attribute="class"
          storageKey="miradouro.desk-appearance"
          disableTransitionOnChange
        >
          <ViewerProvider language={language} canPublish={false}>
            {children}
          </ViewerProvider>
          <Toaster
            containerAriaLabel={commonWords[language].notifications}
            duration={6000}
            toastOptions={{
              unstyled: true,
              classNames: {
                toast:
                  'flex w-full items-center gap-3 rounded-card border border-muted bg-raised p-4 font-sans text-sm font-medium',
                icon: 'text-synced',
              },
            }}
          />
        </ThemeProvider>
      </body>
    </html>
  );
}
