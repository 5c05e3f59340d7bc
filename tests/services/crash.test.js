import { spawnSync } from 'node:child_process';

test('every confirmed bill is whole after its process is killed', () => {
  const run = spawnSync(process.execPath, ['dev/crash/index.js', '--rounds', '4'], {
    encoding: 'utf8',
  });

  expect(run).toMatchObject({ status: 0, stdout: expect.stringContaining('4 kills') });
});
