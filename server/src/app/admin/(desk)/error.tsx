'use client';

// Repeated inside the frame, so that the sidebar outlives a page that fails.
export { default } from '../error';
