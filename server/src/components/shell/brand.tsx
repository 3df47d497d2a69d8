import type { ReactNode } from 'react';

export function Brand({ caption }: { caption: string }): ReactNode {
  return (
    <div className="flex min-w-0 items-center gap-3">
      <svg viewBox="0 0 40 40" aria-hidden className="size-10 shrink-0 rounded-icon-tile bg-raised">
        <circle cx="17" cy="23" r="9" className="fill-accent" />
        <path d="M0 25h40v15H0z" className="fill-series-2" />
        <path
          d="M10 29h14M13 33h8"
          strokeWidth="1.5"
          strokeLinecap="round"
          className="stroke-card"
        />
        <path d="M40 9l-6 4-2 9-4 7-2 11h14z" className="fill-muted" />
      </svg>
      <div className="min-w-0">
        <p className="font-serif text-[20px] leading-tight font-semibold">Miradouro</p>
        <p className="text-xs text-muted cramped:hidden">{caption}</p>
      </div>
    </div>
  );
}
