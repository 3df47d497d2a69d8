import { z } from 'zod';
import { requiredText } from '../desk/fields';

export const ROLES = ['editor', 'publisher'] as const;
export type Role = (typeof ROLES)[number];

export interface StaffMember {
  id: string;
  name: string;
  email: string;
  role: Role;
  disabled: boolean;
}

export const PASSWORD_LENGTH = { min: 12, max: 128 };

export const emailField = requiredText(254).toLowerCase().pipe(z.email());
export const passwordField = z.string().min(PASSWORD_LENGTH.min).max(PASSWORD_LENGTH.max);
/** A password that is to be checked rather than set. */
export const typedPasswordField = z.string().min(1).max(PASSWORD_LENGTH.max);

export const newMemberSchema = z.object({
  name: requiredText(120),
  email: emailField,
  role: z.enum(ROLES),
  password: passwordField,
});
export type NewMember = z.infer<typeof newMemberSchema>;
