import { palettes } from '@miradouro/domain/design/tokens';
import type { ReactNode } from 'react';

const { dark, light } = palettes;

/** The view from the miradouro at dusk, the same in both themes. */
export function Horizon(): ReactNode {
  return (
    <svg viewBox="0 0 400 130" aria-hidden className="w-full">
      <linearGradient id="dusk" x2="0" y2="1">
        <stop stopColor={dark.raised} />
        <stop offset="0.55" stopColor={light.accent} />
        <stop offset="1" stopColor={dark.accent} />
      </linearGradient>
      <path d="M0 0h400v90H0z" fill="url(#dusk)" />
      <circle cx="250" cy="87" r="26" fill={light.raised} />
      <path d="M0 89h400v41H0z" fill={light.series[1]} />
      <path d="M0 89h400v41H0z" fill={dark.scrim} />
      <path
        d="M222 97h56M232 105h36M241 113h18"
        stroke={dark.accent}
        strokeWidth="2"
        strokeLinecap="round"
      />
      <path d="M400 14l-36 18-12 22-22 10-16 25-26 41h112z" fill={dark.raised} />
      <path d="M400 62l-28 10-20 26-24 32h72zM0 112c50-14 90 6 150 18H0z" fill={dark.background} />
    </svg>
  );
}
