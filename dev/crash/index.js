// npm run crash-test -- --rounds N --seed S

import { parseArgs } from 'node:util';

import crashRepeatedly from './crashRepeatedly.js';

const { values } = parseArgs({
  options: { rounds: { type: 'string', default: '200' }, seed: { type: 'string', default: '1' } },
});
const bills = await crashRepeatedly(Number(values.rounds), Number(values.seed));
console.log(
  `${values.rounds} kills: all ${bills} confirmed bills are whole, and every recount agrees.`,
);
