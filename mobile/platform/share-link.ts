import { Platform, Share } from 'react-native';

export const canShareLinks: boolean = true;

export async function shareLink(title: string, url: string): Promise<void> {
  // Android sends only the message.
  await Share.share(
    Platform.OS === 'ios' ? { message: title, url } : { title, message: `${title}\n${url}` },
  );
}

/** The address of the site that serves this API. */
export function siteAddress(apiUrl: string): string {
  return new URL(apiUrl).origin;
}
