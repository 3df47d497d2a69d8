let frame: HTMLIFrameElement | undefined;

/** Opens the browser's print dialog on the page, from which it is saved as a PDF. */
export async function sharePdf({ html }: { html: string }): Promise<void> {
  // Some browsers go on reading the frame after print() returns, so it stays until the next one.
  frame?.remove();
  const page = Object.assign(document.createElement('iframe'), { name: 'report', srcdoc: html });
  page.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame = page;
  await new Promise((loaded) => {
    page.onload = loaded;
    document.body.append(page);
  });
  // Chromium names the file after the outer page.
  const { title } = document;
  document.title = page.contentDocument?.title ?? title;
  page.contentWindow?.print();
  document.title = title;
}
