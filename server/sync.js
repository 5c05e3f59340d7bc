import { randomUUID } from 'node:crypto';

import { RECORDS_PER_PAGE } from '#constants/limits';
import { SHOP_ID } from '#constants/trade';
import { billLetter } from '#rules/bill';
import { applyChanges, changeFault } from '#rules/records/applyChanges';

import HttpError from './HttpError.js';

// The three steps of sync, each on a locked shop. `serverTime` never runs backwards for a shop.

export async function attach(shop, { option, currency, previous }, serverTime) {
  const settings = (await shop.readRecords([SHOP_ID])).get(SHOP_ID);
  const cloudCurrency = settings?.fields.currency ?? shop.firstCurrency;
  if (option === 'merge' && currency && cloudCurrency && currency !== cloudCurrency) {
    throw new HttpError(422, `The shop in the cloud uses ${cloudCurrency}`);
  }

  const others = (await shop.listDevices()).filter((device) => device.id !== previous?.deviceId);
  const letter = freeLetter(
    others.map((device) => device.letter),
    previous?.billLetter,
  );
  const deviceId = randomUUID();
  await shop.addDevice({ deviceId, letter, replacedId: previous?.deviceId, currency });
  await shop.save({ deviceId, latest: shop.latest, clock: serverTime });
  return { shopId: shop.id, deviceId, billLetter: letter, latest: shop.latest, serverTime };
}

// A returning phone keeps its letter: a restored server has forgotten which others are in use.
function freeLetter(taken, wanted) {
  if (wanted && !taken.includes(wanted)) return wanted;
  let ordinal = 1;
  while (taken.includes(billLetter(ordinal))) ordinal += 1;
  return billLetter(ordinal);
}

export async function push(shop, { deviceId, heard, changes }, serverTime) {
  await checkMemory(shop, deviceId, heard);

  const faults = changes.map(changeFault);
  const valid = changes.filter((change, index) => !faults[index]);
  const editable = valid.filter((change) => change.record.dates);
  const editIdsOf = (some) => some.map((change) => change.editId).filter(Boolean);
  const { records, misplaced } = applyChanges(valid, {
    stored: await shop.readRecords(editable.map((change) => change.record.id)),
    appliedEditIds: await shop.findEdits(editIdsOf(editable)),
    now: serverTime,
  });

  const latest = shop.latest + records.length;
  await shop.save({
    deviceId,
    latest,
    clock: serverTime,
    editIds: editIdsOf(editable.filter((change) => !misplaced.includes(change))),
    rows: records.map((record, index) => ({
      record,
      number: shop.latest + index + 1,
      // What cannot change is not sent back to the phone that it came from.
      origin: record.dates ? null : deviceId,
    })),
  });

  const rejected = changes
    .map((change, index) => ({ index, fault: misplaced.includes(change) ? 'id' : faults[index] }))
    .filter(({ fault }) => fault);
  return { rejected, latest, serverTime };
}

export async function pull(shop, { deviceId, heard, since }, serverTime) {
  await checkMemory(shop, deviceId, heard);

  const { latest } = shop;
  const rows = await shop.readAfter(since, RECORDS_PER_PAGE);
  const cursor = rows.length === RECORDS_PER_PAGE ? rows.at(-1).number : latest;
  await shop.save({ deviceId, latest, clock: serverTime });

  const records = rows.filter((row) => row.origin !== deviceId).map((row) => row.record);
  return { records, cursor, latest, serverTime };
}

// A phone that knows more than it was told means that the database went back to an older dump.
async function checkMemory(shop, deviceId, heard) {
  const told = await shop.toldTo(deviceId);
  if (told === null || heard > told) throw new HttpError(409, 'Attach again and merge');
}
