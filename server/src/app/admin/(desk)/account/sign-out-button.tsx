import { LogOut } from 'lucide-react';
import type { ReactNode } from 'react';
import { Form } from '../../../../components/form/form';
import { signOut } from './actions';

export function SignOutButton({ label }: { label: string }): ReactNode {
  const icon = (
    <span title={label} className="-mx-4 -my-2 grid size-11 place-items-center">
      <LogOut />
      <span className="sr-only">{label}</span>
    </span>
  );
  return <Form action={signOut} submit={icon} submitVariant="secondary" />;
}
