import { writePhoneState } from '#services/phoneState';
import { attachAfresh, isSameDevice } from '#services/sync/attach';
import { readLinkedState } from '#services/sync/link';
import { downloadPhotos, uploadPhotos } from '#services/sync/photos';
import pullAll from '#services/sync/pull';
import pushAll from '#services/sync/push';

const SERVER_WAS_RESTORED = 409;

// Records go first, so that a slow photo never holds up a bill. The pull after a push brings back
// the winner of any edit that lost.
async function exchange(link, onProgress) {
  await pullAll(link, onProgress);
  onProgress(null);
  if (await pushAll(link)) await pullAll(link);

  const photoRefusal = await uploadPhotos(link);
  if (await pushAll(link)) await pullAll(link);
  await downloadPhotos(link);

  await link.db.write(async (sql) => {
    await readLinkedState(sql, link);
    await writePhoneState(sql, { lastSyncedAt: link.db.now() });
  });
  if (photoRefusal) throw photoRefusal;
}

/** One whole round of sync. `onProgress` hears how far a long download has got, then null. */
export default async function syncOnce(firstLink, onProgress) {
  const link = (await isSameDevice(firstLink)) ? firstLink : await attachAfresh(firstLink);
  try {
    await exchange(link, onProgress);
  } catch (error) {
    if (error.values?.status !== SERVER_WAS_RESTORED) throw error;
    await exchange(await attachAfresh(link), onProgress);
  }
}
