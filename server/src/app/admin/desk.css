@import 'tailwindcss' source(none);
@source './';
@source '../../components';

/* A small screen with very large text. */
@custom-variant cramped (@media (width < 16rem));

/* The values come from domain/src/design/tokens.ts, through components/shell/token-styles.ts. */
@theme inline {
  --color-*: initial;
  --color-background: var(--background);
  --color-card: var(--card);
  --color-raised: var(--raised);
  --color-text: var(--text);
  --color-muted: var(--muted);
  --color-accent: var(--accent);
  --color-on-accent: var(--onAccent);
  --color-synced: var(--synced);
  --color-failed: var(--failed);
  --color-hairline: var(--hairline);
  --color-scrim: var(--scrim);
  --color-series-2: var(--series2);
  --color-series-3: var(--series3);
  --color-series-4: var(--series4);

  --radius-card: var(--cardRadius);
  --radius-tile: var(--tileRadius);
  --radius-icon-tile: var(--iconTileRadius);
  --radius-sheet: var(--sheetRadius);

  --font-sans: var(--inter), sans-serif;
  --font-serif: var(--sourceSerif), serif;

  /* In pixels, so that large text gets the room and padding does not. */
  --spacing: 4px;
}

@layer base {
  body {
    @apply bg-background text-[0.9375rem] wrap-break-word text-text antialiased;
  }

  :focus-visible {
    @apply outline-2 outline-offset-2 outline-accent;
  }
}

@layer components {
  .control {
    @apply min-h-11 w-full min-w-0 rounded-icon-tile border border-muted/70 bg-background px-3 py-2 text-base placeholder:text-muted aria-invalid:border-2 aria-invalid:border-failed in-disabled:border-hairline lg:text-[0.9375rem];
  }

  /* The browser's own arrow touches a rounded edge, so two gradients draw one. */
  select.control {
    @apply appearance-none bg-no-repeat pr-9 text-ellipsis forced-colors:appearance-auto;
    background-image:
      linear-gradient(45deg, transparent 50%, var(--muted) 50%),
      linear-gradient(135deg, var(--muted) 50%, transparent 50%);
    background-position:
      right 20px center,
      right 15px center;
    background-size: 5px 5px;
  }

  /* A label around a radio button or a checkbox. */
  .chip {
    @apply relative inline-flex min-h-11 min-w-11 items-center justify-center gap-2 rounded-sheet bg-raised px-4 text-sm font-semibold outline-offset-2 outline-accent has-checked:bg-accent has-checked:text-on-accent has-focus-visible:outline-2;

    & input {
      @apply absolute inset-0 size-full cursor-pointer opacity-0;
    }
  }

  .link {
    @apply font-semibold text-accent underline underline-offset-2;
  }

  .eyebrow {
    @apply text-xs font-semibold tracking-wide text-muted uppercase;
  }

  .figure {
    @apply text-right whitespace-nowrap tabular-nums;
  }
}
