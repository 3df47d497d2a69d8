import type { NextConfig } from 'next';

const config: NextConfig = {
  agentRules: false,
  poweredByHeader: false,
  serverExternalPackages: ['@resvg/resvg-js'],
  // The desk takes 50 MB of files, and the form around them adds a little.
  experimental: { serverActions: { bodySizeLimit: '52mb' } },
  // Addresses hold device IDs, and say who read what.
  logging: { incomingRequests: false },
  // `npm run typecheck` checks the types, once.
  typescript: { ignoreBuildErrors: true },
};

export default config;
