import type { NextConfig } from 'next';

const config: NextConfig = {
  agentRules: false,
  poweredByHeader: false,
  // `npm run typecheck` checks the types, once.
  typescript: { ignoreBuildErrors: true },
};

export default config;
