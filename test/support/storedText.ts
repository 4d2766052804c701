import { readStoredItems } from '../../dev/automation/phoneStorage';

/** Returns every value that the app has stored, so that a journey can wait for a delayed write. */
export async function readStoredText({ page }) {
  return Object.values(await readStoredItems(page)).join('\n');
}
