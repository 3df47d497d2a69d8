import type { OutgoingFile } from './files';

/** Downloads the file. */
export async function shareFile({ name, type, content, encoding }: OutgoingFile): Promise<void> {
  const part =
    encoding === 'utf8' ? content : Uint8Array.from(atob(content), (byte) => byte.charCodeAt(0));
  const href = URL.createObjectURL(new Blob([part], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only after it has asked the user.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
