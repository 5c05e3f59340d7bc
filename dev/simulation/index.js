// npm run simulate -- --seeds N --from S

import { parseArgs } from 'node:util';

import runSeed from './runSeed.js';

const { values } = parseArgs({
  options: { seeds: { type: 'string', default: '100' }, from: { type: 'string', default: '1' } },
});
const first = Number(values.from);
const last = first + Number(values.seeds) - 1;
if (!Number.isInteger(last) || last < first) {
  throw new Error('--seeds and --from take whole numbers');
}

for (let seed = first; seed <= last; seed += 1) {
  await runSeed(seed).catch((error) => {
    console.error(`${error.stack}\n\nSeed ${seed} failed.`);
    process.exit(1);
  });
}
console.log(`Seeds ${first} to ${last}: every phone agrees with the others and with the tally.`);
