import type { Authority } from '@miradouro/domain/api/catalog';
import { Command } from 'commander';
import { getAuthority, setAuthority } from '../lib/publishing/authority';
import { withDatabase } from './database';

type Options = Partial<Omit<Authority, 'headlineIndicatorId'> & { headline: string }>;

export const authorityCommand = new Command('authority')
  .description("show the authority's settings, after setting those that are given")
  .option('--name <text>', 'its name, in Portuguese')
  .option('--name-en <text>', 'its name, in English')
  .option('--region <text>', 'the region, in Portuguese')
  .option('--region-en <text>', 'the region, in English')
  .option('--notice <text>', 'a short label shown beside the name, in Portuguese')
  .option('--notice-en <text>', 'that label, in English')
  .option('--contact <text>', 'how the public reaches it')
  .option('--website <address>', 'its website')
  .option('--licence <text>', 'the licence of its data')
  .option('--time-zone <name>', 'such as Atlantic/Azores')
  .option('--headline <code>', 'the indicator shown on Home; "" for the first one')
  .action(({ headline, ...texts }: Options) =>
    withDatabase(async (actor) => {
      await setAuthority(
        { ...texts, headlineIndicatorId: headline === '' ? null : headline },
        actor,
      );
      console.log(JSON.stringify(await getAuthority(), null, 2));
    }),
  );
