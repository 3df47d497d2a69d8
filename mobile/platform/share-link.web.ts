export const canShareLinks = 'share' in navigator;

export async function shareLink(title: string, url: string): Promise<void> {
  await navigator.share({ title, url }).catch((error: Error) => {
    // Closing the share sheet is no failure.
    if (error.name !== 'AbortError') throw error;
  });
}

/** The address of the site that serves this API. */
export function siteAddress(apiUrl: string): string {
  return new URL(apiUrl, location.href).origin;
}
