import { randomBytes } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { NONCE_HEADER } from '../lib/http/nonce';

const DATA_HEADERS = new Map([
  ['X-Content-Type-Options', 'nosniff'],
  ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
]);

const PAGE_HEADERS = new Map([
  ['X-Content-Type-Options', 'nosniff'],
  ['X-Frame-Options', 'DENY'],
  ['Referrer-Policy', 'same-origin'],
  ['Permissions-Policy', 'camera=(), geolocation=(), microphone=()'],
]);

const PAGE_POLICY = [
  "default-src 'self'",
  // React Native for Web, Radix and the charts all write their styles inline.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "frame-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
  "script-src 'self'",
].join('; ');

export function protectData(response: ServerResponse): void {
  response.setHeaders(DATA_HEADERS);
}

export function protectPage(response: ServerResponse): void {
  response.setHeaders(PAGE_HEADERS).setHeader('Content-Security-Policy', PAGE_POLICY);
}

/** Lets the inline scripts of one rendered page run. Next.js reads the nonce from the request. */
export function allowOwnScripts(request: IncomingMessage, response: ServerResponse): void {
  const nonce = randomBytes(16).toString('base64');
  // React's development build uses eval to rebuild the server's stack traces.
  const debugging = process.env.NODE_ENV === 'development' ? " 'unsafe-eval'" : '';
  const policy = `${PAGE_POLICY} 'nonce-${nonce}'${debugging}`;
  request.headers[NONCE_HEADER] = nonce;
  request.headers['content-security-policy'] = policy;
  response.setHeader('Content-Security-Policy', policy);
}
