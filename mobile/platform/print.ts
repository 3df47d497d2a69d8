import { PAPER } from '@miradouro/domain/export/printed-report';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

/** Prints the page to a PDF, and opens the share sheet. */
export async function sharePdf({ html, name }: { html: string; name: string }): Promise<void> {
  const { width, height, margin } = PAPER;
  // iOS takes its margins from here, and Android from the page's style.
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  const printed = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
  const named = new File(Paths.cache, name);
  await new File(printed.uri).move(named, { overwrite: true });
  await shareAsync(named.uri, { mimeType: 'application/pdf' });
}
