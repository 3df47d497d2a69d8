import { dayIn } from '@miradouro/domain/day';
import { CSV_TYPE, reportCsv } from '@miradouro/domain/export/csv';
import { JSON_TYPE, reportJson } from '@miradouro/domain/export/json';
import type { PublicFile } from '@miradouro/domain/export/links';
import { exportName } from '@miradouro/domain/export/report';
import { readSelection } from '@miradouro/domain/figures/selection';
import { LANGUAGES } from '@miradouro/domain/language';
import Negotiator from 'negotiator';
import { extname } from 'node:path';
import { prepareText, sendPrepared } from '../http/prepared-reply';
import { publicStore } from '../public/store';
import { indicatorPage } from './indicator-page';
import { missingPage } from './missing-page';
import { siteOrigin } from './origin';
import { previewImage } from './preview-image';
import { loadSubject, type Subject, type Wish } from './subject';

interface Format {
  type: string;
  write: (subject: Subject) => string | Promise<Buffer>;
  isDownload?: boolean;
}

const HTML_TYPE = 'text/html; charset=utf-8';

const FORMATS: Record<PublicFile | 'page', Format> = {
  page: { type: HTML_TYPE, write: indicatorPage },
  'preview.png': { type: 'image/png', write: previewImage },
  'data.csv': { type: `${CSV_TYPE}; charset=utf-8`, write: reportCsv, isDownload: true },
  'data.json': { type: JSON_TYPE, write: reportJson, isDownload: true },
};

function readWish(request: Request): Wish {
  const query = Object.fromEntries(new URL(request.url).searchParams);
  const headers = { 'accept-language': request.headers.get('Accept-Language') ?? '' };
  const asked = query.lang ?? new Negotiator({ headers }).language([...LANGUAGES]);
  return {
    origin: siteOrigin(request),
    selection: readSelection(query),
    language: asked === 'en' ? 'en' : 'pt',
  };
}

/** An indicator's public page, or one of its files. Each is made once for a catalog version. */
export async function sharedReply(
  request: Request,
  id: string,
  file: PublicFile | 'page',
): Promise<Response> {
  const wish = readWish(request);
  const { catalog, indicators, reply } = await publicStore().current();
  const indicator = indicators.get(id);
  if (!indicator) {
    const retired = catalog.retired.find((each) => each.id === id);
    return new Response(missingPage(retired, wish.language), {
      status: retired ? 410 : 404,
      headers: { 'Content-Type': HTML_TYPE, 'Cache-Control': 'no-store' },
    });
  }

  const { type, write, isDownload } = FORMATS[file];
  const prepared = await reply(JSON.stringify([file, id, wish]), async () =>
    prepareText(await write(await loadSubject(indicator, catalog.authority, wish)), type),
  );
  const response = sendPrepared(request, prepared);
  response.headers.append('Vary', 'Accept-Language');
  if (isDownload) {
    const name = exportName(
      [indicator],
      wish.selection.range,
      dayIn(new Date(), catalog.authority.timeZone),
    );
    response.headers.set('Content-Disposition', `attachment; filename="${name}${extname(file)}"`);
  }
  return response;
}
