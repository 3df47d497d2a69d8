/** Each part is encoded, so that no text can add a recipient or a header to the message. */
export function mailtoLink(address: string, subject: string, body: string): string {
  const to = address.split('@').map(encodeURIComponent).join('@');
  const oneLineSubject = encodeURIComponent(subject.replace(/\s+/g, ' '));
  return `mailto:${to}?subject=${oneLineSubject}&body=${encodeURIComponent(body.replace(/\r?\n/g, '\r\n'))}`;
}
