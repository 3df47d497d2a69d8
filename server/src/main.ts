// A Next.js custom server: https://nextjs.org/docs/app/guides/custom-server
// `next start` cannot see a client's socket address, refuse to start on a wrong setting,
// send a reply that is already compressed, or hold thousands of streams cheaply.
import { settings } from './lib/settings';

// React and Next.js read these as they load, so they are imported afterwards.
Object.assign(process.env, {
  NODE_ENV: process.env.NODE_ENV === 'development' ? 'development' : 'production',
  NEXT_TELEMETRY_DISABLED: '1',
});

try {
  const checked = settings();
  const { serve } = await import('./runtime/serve');
  await serve(checked);
} catch (error) {
  console.error(`Miradouro could not start.\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
