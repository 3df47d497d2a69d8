import { codeSchema } from '@miradouro/domain/api/fields';
import { z } from 'zod';
import type { StoredSpec } from '../../lib/storage/stored-value';

const followedThemeSchema = z.object({
  themeId: codeSchema,
  pushEnabled: z.boolean(),
  inCalendarFeed: z.boolean(),
});
type FollowedTheme = z.infer<typeof followedThemeSchema>;

/** The two ways to follow a theme, each chosen by itself. */
export type Channel = 'pushEnabled' | 'inCalendarFeed';

export const FOLLOWED_THEMES: StoredSpec<FollowedTheme[]> = {
  key: 'followed-themes',
  version: 1,
  schema: z.array(followedThemeSchema),
  initial: [],
};

export function themesOn(channel: Channel, followed: FollowedTheme[]): string[] {
  return followed.flatMap((theme) => (theme[channel] ? theme.themeId : [])).sort();
}

export function switchTheme(
  themeId: string,
  channel: Channel,
  on: boolean,
): (followed: FollowedTheme[]) => FollowedTheme[] {
  return (followed) => {
    const before = followed.find((theme) => theme.themeId === themeId);
    const after = { themeId, pushEnabled: false, inCalendarFeed: false, ...before, [channel]: on };
    const others = followed.filter((theme) => theme !== before);
    return after.pushEnabled || after.inCalendarFeed ? [...others, after] : others;
  };
}
