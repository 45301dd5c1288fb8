import { readFile } from 'node:fs/promises';
import { pressControl } from '../support/app';

/** Presses a control that opens or shares a file, which the browser stand-in saves as a download. */
export async function downloadFile(page, controlName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, controlName),
  ]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
