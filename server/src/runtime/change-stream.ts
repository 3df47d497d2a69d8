import type { CatalogChange } from '@miradouro/domain/api/alerts';
import type { ServerResponse } from 'node:http';
import { unavailable } from '../lib/http/problem';

const HEARTBEAT_MS = 15_000;
const HEARTBEAT = Buffer.from(':\n\n');
const MAX_READERS = 20_000;

const HEADERS = {
  'Content-Type': 'text/event-stream; charset=utf-8',
  'Cache-Control': 'no-store, no-transform',
  'X-Accel-Buffering': 'no',
};

function encode(change: CatalogChange): Buffer {
  return Buffer.from(`data: ${JSON.stringify(change)}\n\n`);
}

/**
 * `GET /api/changes`. It is served beside Next.js, so that a reader costs only its socket
 * and every reader is sent the same bytes.
 */
export class ChangeStream {
  /** Each reader, with the bytes that it had left unread at the last heartbeat. */
  private readonly readers = new Map<ServerResponse, number>();
  private readonly heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);
  private closed = false;

  constructor(private catalogVersion: string) {}

  open(response: ServerResponse): void {
    if (this.closed || this.readers.size >= MAX_READERS) throw unavailable();
    response.writeHead(200, HEADERS);
    if (response.req.method === 'HEAD') {
      response.end();
      return;
    }
    response.write(encode({ catalogVersion: this.catalogVersion, items: [] }));
    this.readers.set(response, 0);
    response.once('close', () => this.readers.delete(response));
  }

  announce(change: CatalogChange): void {
    this.catalogVersion = change.catalogVersion;
    const event = encode(change);
    for (const reader of this.readers.keys()) reader.write(event);
  }

  close(): void {
    this.closed = true;
    clearInterval(this.heartbeat);
    for (const reader of this.readers.keys()) reader.end();
    this.readers.clear();
  }

  private beat(): void {
    for (const [reader, unreadBefore] of this.readers) {
      const unread = reader.writableLength;
      if (unreadBefore > 0 && unread >= unreadBefore) {
        reader.destroy();
      } else {
        this.readers.set(reader, unread);
        reader.write(HEARTBEAT);
      }
    }
  }
}
