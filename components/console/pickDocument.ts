import type { LocalFile } from '@/adapters/filePicker';
import { getAdapters } from '@/adapters/registry';
import { MEGABYTE } from '@/utils/files';
import { showToast } from '@/utils/toast';

/**
 * Resolves to undefined when the pick is cancelled, or after a toast that says why it failed.
 * The size is checked before uploading: a phone reports a refusal in mid-upload as a network error.
 */
export async function pickDocument(
  mimeTypes: string[],
  maxMegabytes: number,
): Promise<LocalFile | undefined> {
  try {
    const file = await getAdapters().filePicker.pickDocument(mimeTypes);
    if (!file?.sizeBytes || file.sizeBytes <= maxMegabytes * MEGABYTE) return file;
    showToast('error', `${file.name} is larger than ${maxMegabytes} MB.`);
  } catch {
    showToast('error', "That file couldn't be opened");
  }
  return undefined;
}
