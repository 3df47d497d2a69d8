/** A request header with the nonce that a page's inline scripts need. Next.js adds it to its own. */
export const NONCE_HEADER = 'x-nonce';
