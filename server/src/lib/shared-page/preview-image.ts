import { chartCard } from '@miradouro/domain/export/chart-card';
import type { Report } from '@miradouro/domain/export/report';
import { renderAsync } from '@resvg/resvg-js';
import { fileURLToPath } from 'node:url';

const FONTS = [
  new URL('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf', import.meta.url),
  new URL('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf', import.meta.url),
];

export async function previewImage(report: Report): Promise<Buffer> {
  const image = await renderAsync(chartCard(report).svg, {
    fitTo: { mode: 'width', value: 1200 },
    font: { fontFiles: FONTS.map(({ href }) => fileURLToPath(href)), loadSystemFonts: false },
  });
  return image.asPng();
}
