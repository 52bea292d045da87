import { button } from './app';

/** Presses the button, and answers the file picker that it opens. */
export async function pickFile(page, label, name, content) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
