import { expect, type Page } from '@playwright/test';
import { announcement, confirmDialog, openDialog } from './desk';

type Files = Record<string, string | Buffer>;

export const valuesCsv = (...rows: string[]) =>
  ['code,period,value,status', ...rows, ''].join('\n');

/** Chooses files by keyboard, whatever comes of it. */
export async function chooseFiles(page: Page, files: Files) {
  const button = page.getByRole('button', { name: 'Choose files' });
  await expect(button).toBeEnabled({ timeout: 60_000 });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.press('Enter')]);
  await chooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'text/csv',
      buffer: Buffer.from(content),
    })),
  );
}

export async function dropFile(page: Page, name: string, content: string) {
  await expect(page.getByRole('button', { name: 'Choose files' })).toBeEnabled();
  const dataTransfer = await page.evaluateHandle(
    (file) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([file.content], file.name));
      return transfer;
    },
    { name, content },
  );
  await page.getByRole('main').dispatchEvent('drop', { dataTransfer });
}

export async function startDraft(page: Page, files: Files) {
  await page.goto('/admin/drafts');
  await chooseFiles(page, files);
  await page.waitForURL(/drafts\/\d+$/);
}

export async function publishNow(page: Page, reason?: { pt: string; en: string }) {
  const dialog = await openDialog(page, 'Publish now');
  if (reason) {
    await dialog.getByLabel('reason in Portuguese').fill(reason.pt);
    await dialog.getByLabel('reason in English').fill(reason.en);
  }
  await confirmDialog(page);
  await expect(announcement(page, 'Published.')).toBeVisible();
}
