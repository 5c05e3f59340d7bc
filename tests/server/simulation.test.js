import { spawnSync } from 'node:child_process';

test('three phones agree with the tally after lost calls, restarts and wrong clocks', () => {
  const run = spawnSync(process.execPath, ['dev/simulation/index.js', '--seeds', '8'], {
    encoding: 'utf8',
  });

  expect(run).toMatchObject({ status: 0, stdout: expect.stringContaining('Seeds 1 to 8') });
});
