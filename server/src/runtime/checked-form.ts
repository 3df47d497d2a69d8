import { getStreamAsBuffer, MaxBufferError } from 'get-stream';
import { IncomingMessage, type IncomingHttpHeaders } from 'node:http';
import { HttpProblem } from '../lib/http/problem';
import { LIMITS, MEGABYTE } from '../lib/readers/limits';

// The form around the files adds a little.
const LARGEST_BODY = LIMITS.fileBytes + MEGABYTE;

function tooLarge(): HttpProblem {
  return new HttpProblem(413, 'This form is too large.');
}

function checkOrigin(headers: IncomingHttpHeaders): void {
  const host = headers['x-forwarded-host'] ?? headers.host;
  if (headers.origin !== undefined && headers.origin.replace(/^https?:\/\//, '') !== host) {
    throw new HttpProblem(403, 'This form was sent from another site.');
  }
}

async function readForm(request: IncomingMessage): Promise<Buffer> {
  const { 'content-type': type = '', 'next-action': action } = request.headers;
  const isAction = action !== undefined;
  const hasParts = type.startsWith('multipart/form-data');
  if (!hasParts && !isAction) throw new TypeError('Not a form.');
  // Copied, because a Response refuses the resizable buffer that the library gives.
  const body = Buffer.from(await getStreamAsBuffer(request, { maxBuffer: LARGEST_BODY }));
  const reader = new Response(body, { headers: { 'Content-Type': type } });
  // An action's arguments are JSON: the part named 0, or else the whole body.
  const json = hasParts ? (await reader.formData()).get('0') : await reader.text();
  if (isAction && !Array.isArray(JSON.parse(String(json)))) throw new TypeError('No arguments.');
  return body;
}

/**
 * Refuses a form that is foreign, too large or broken, each of which Next.js answers with a 500.
 * Gives a request whose body is still to be read.
 */
export async function checkedForm(request: IncomingMessage): Promise<IncomingMessage> {
  const { method, url, headers, socket } = request;
  checkOrigin(headers);
  if (Number(headers['content-length']) > LARGEST_BODY) throw tooLarge();
  // Any text is a valid form of this kind.
  if (headers['content-type'] === 'application/x-www-form-urlencoded') return request;
  const body = await readForm(request).catch((error: unknown) => {
    throw error instanceof MaxBufferError
      ? tooLarge()
      : new HttpProblem(400, 'This form could not be read.');
  });
  const copy = Object.assign(new IncomingMessage(socket), { method, url, headers, complete: true });
  copy.push(body);
  copy.push(null);
  return copy;
}
