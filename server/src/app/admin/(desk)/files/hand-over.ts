export interface HandedFile {
  file: File;
  /** The draft that it was dropped on, if any. */
  draftId?: number;
}

// The server keeps no upload, so the browser holds the file from one page to the next.
let handed: HandedFile | undefined;

/** Gives the address of the page where staff pick from a file that is not in our own layout. */
export function handOverFile(file: File, draftId?: number): string {
  handed = { file, draftId };
  return '/admin/drafts/file';
}

export function handedFile(): HandedFile | undefined {
  return handed;
}

export function letFileGo(): void {
  handed = undefined;
}
