import type { ReactNode } from 'react';

/** Styles a plain `thead` and `tbody`. Give cells that hold numbers the class `figure`. */
export function Table({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    // Focusable, so that a table wider than the screen scrolls by keyboard.
    <div
      role="group"
      aria-label={label}
      tabIndex={0}
      className="relative overflow-x-auto -outline-offset-2"
    >
      <table
        aria-label={label}
        className="w-full text-left text-sm [&_:is(td,th)]:px-4 [&_:is(td,th)]:py-2.5 [&_:is(td,th)]:align-top [&_tbody_th]:font-medium [&_tbody_tr]:border-t [&_tbody_tr]:border-hairline [&_thead]:text-xs [&_thead]:text-muted [&_thead_th]:font-semibold"
      >
        {children}
      </table>
    </div>
  );
}
