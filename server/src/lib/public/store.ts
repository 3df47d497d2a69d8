import type { CatalogChange } from '@miradouro/domain/api/alerts';
import { readCatalogVersion } from '../db/catalog';
import { listen } from '../db/listen';
import { pool } from '../db/pool';
import { withinDeadline } from '../db/promptly';
import { log } from '../log';
import { processWide } from '../process-wide';
import { readSnapshot, type Snapshot } from './snapshot';

// A notification can be lost, so the version is also looked at this often.
const POLL_MS = 500;

/** Holds the process's snapshot of what is public, and keeps it in step with the database. */
class PublicStore {
  private snapshot?: Snapshot;
  private onChange?: (change: CatalogChange) => void;
  private lastRefresh: Promise<unknown> = Promise.resolve();
  private nextRefresh?: Promise<Snapshot>;
  private catchingUp?: Promise<void>;
  private inStep = true;

  /**
   * While watched it answers from memory, even if the database is away. It asks the database
   * first when it is not watched, or when the caller has heard of a later version.
   */
  async current(atLeast = '0'): Promise<Snapshot> {
    await this.catchingUp;
    const held = this.onChange && this.snapshot;
    return held && Number(held.catalog.catalogVersion) >= Number(atLeast) ? held : this.refresh();
  }

  /** Reports each change once and in order, until the returned function is called. */
  watch(onChange: (change: CatalogChange) => void): () => Promise<void> {
    this.onChange = onChange;
    const poll = setInterval(() => void this.keepInStep(), POLL_MS);
    const stopListening = listen('catalog_changed', () => {
      this.catchingUp = this.keepInStep();
    });
    return async () => {
      clearInterval(poll);
      await stopListening();
      await this.lastRefresh;
      this.onChange = undefined;
    };
  }

  // A refresh under way may have begun before the change that the caller knows of.
  // So callers share the one that starts after it.
  private refresh(): Promise<Snapshot> {
    if (!this.nextRefresh) {
      this.nextRefresh = this.lastRefresh.then(() => {
        this.nextRefresh = undefined;
        return this.loadIfChanged();
      });
      this.lastRefresh = Promise.allSettled([this.nextRefresh]);
    }
    return this.nextRefresh;
  }

  private async loadIfChanged(): Promise<Snapshot> {
    const held = this.snapshot;
    const version = await withinDeadline(readCatalogVersion(pool()));
    if (held?.catalog.catalogVersion === version) return held;
    this.snapshot = await withinDeadline(readSnapshot(held?.catalog.catalogVersion));
    this.onChange?.(this.snapshot.change);
    return this.snapshot;
  }

  private async keepInStep(): Promise<void> {
    try {
      await this.refresh();
      if (!this.inStep) log.info('database is back');
      this.inStep = true;
    } catch (error) {
      if (this.inStep) log.warn({ err: error }, 'database is away: serving the last catalog read');
      this.inStep = false;
    }
  }
}

export function publicStore(): PublicStore {
  return processWide('public-store', () => new PublicStore());
}
