import { cva, type VariantProps } from 'class-variance-authority';
import { Slot } from 'radix-ui';
import type { ComponentProps, ReactNode } from 'react';
import { twMerge } from 'tailwind-merge';

const buttonStyle = cva(
  'inline-flex min-h-11 max-w-full min-w-11 cursor-pointer items-center justify-center gap-2 rounded-sheet px-4 py-2 text-sm font-semibold transition-[filter,scale] active:scale-97 disabled:cursor-not-allowed disabled:opacity-50 aria-busy:animate-pulse [&_svg]:size-4 [&_svg]:shrink-0',
  {
    variants: {
      variant: {
        primary: 'bg-accent text-on-accent hover:brightness-110',
        secondary: 'bg-raised text-text hover:ring-1 hover:ring-muted',
        quiet: 'text-accent hover:bg-raised',
        danger: 'bg-raised text-failed hover:ring-1 hover:ring-failed',
      },
    },
    defaultVariants: { variant: 'secondary' },
  },
);

export type ButtonVariant = VariantProps<typeof buttonStyle>['variant'];

interface ButtonProps extends ComponentProps<'button'> {
  variant?: ButtonVariant;
  /** Styles its child, such as a link, in place of drawing a button. */
  asChild?: boolean;
}

export function Button({ variant, asChild, className, ...props }: ButtonProps): ReactNode {
  const style = twMerge(buttonStyle({ variant }), className);
  if (asChild) return <Slot.Root className={style} {...props} />;
  return <button type="button" className={style} {...props} />;
}
