import type { Language } from '@miradouro/domain/language';
import { cookies, headers } from 'next/headers';
import { cache } from 'react';
import type { Actor } from '../db/audit';
import { timeShower, type ShowTime } from '../desk/clock';
import { chooseLanguage, LANGUAGE_COOKIE } from '../desk/language';
import { getAuthority } from '../publishing/authority';
import { sessionHolder } from './auth';
import type { StaffMember } from './member';

/** Who is at the desk, and how to speak to them. */
export interface Desk {
  staff: StaffMember;
  actor: Actor;
  canPublish: boolean;
  language: Language;
  /** The authority's. */
  timeZone: string;
  showTime: ShowTime;
}

export async function visitorLanguage(): Promise<Language> {
  const chosen = (await cookies()).get(LANGUAGE_COOKIE)?.value;
  return chooseLanguage(chosen, (await headers()).get('accept-language'));
}

/** Read from the database for each request, so that a change of role or access holds at once. */
export const currentDesk = cache(async (): Promise<Desk | null> => {
  const staff = await sessionHolder((await cookies()).toString());
  if (!staff || staff.disabled) return null;
  const [language, { timeZone }] = await Promise.all([visitorLanguage(), getAuthority()]);
  return {
    staff,
    actor: { kind: 'staff', name: staff.name },
    canPublish: staff.role === 'publisher',
    language,
    timeZone,
    showTime: timeShower(timeZone, language),
  };
});
