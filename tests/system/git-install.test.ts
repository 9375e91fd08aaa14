import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

// The real `prepare` script in a tiny package, whose build tool and dependency are local tarballs.

const folder = mkdtempSync(join(tmpdir(), 'git-install-'));
afterAll(() => rmSync(folder, { recursive: true, force: true }));

const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^(npm_|git_)/i.test(name))),
  npm_config_cache: join(folder, 'cache'),
  npm_config_offline: 'true',
  npm_config_audit: 'false',
  npm_config_update_notifier: 'false',
};
const run = (cwd, program, ...args) => promisify(execFile)(program, args, { cwd, env });

function writePackage(name, manifest, files) {
  const all = { 'package.json': JSON.stringify({ name, version: '1.0.0', ...manifest }), ...files };
  for (const [file, text] of Object.entries(all)) {
    mkdirSync(dirname(join(folder, name, file)), { recursive: true });
    writeFileSync(join(folder, name, file), text);
  }
  return join(folder, name);
}

test('a global install from a git URL builds the command, and leaves it with its dependencies', async () => {
  // Stands in for tsx, and does the whole build when it is imported.
  const build = `const { mkdirSync, writeFileSync } = require('node:fs');
    mkdirSync('dist');
    writeFileSync('dist/cli.js', '#!/usr/bin/env node\\nconsole.log(require("greeting"))');
    process.exit();`;
  const parts = [
    writePackage('tsx', {}, { 'index.js': build }),
    writePackage('greeting', {}, { 'index.js': 'module.exports = "Karibu"' }),
  ];
  await run(folder, 'npm', 'pack', ...parts);
  const source = writePackage(
    'shop',
    {
      bin: { shop: 'dist/cli.js' },
      files: ['dist'],
      scripts: { prepare: 'node scripts/prepare.mjs' },
      dependencies: { greeting: `file:${join(folder, 'greeting-1.0.0.tgz')}` },
      devDependencies: { tsx: `file:${join(folder, 'tsx-1.0.0.tgz')}` },
    },
    {
      'scripts/prepare.mjs': readFileSync(join(__dirname, '../../scripts/prepare.mjs')),
      'scripts/build.ts': '',
    },
  );
  await run(source, 'npm', 'install', '--package-lock-only', '--ignore-scripts');
  await run(source, 'git', 'init');
  await run(source, 'git', 'add', '.');
  await run(
    source,
    'git',
    '-c',
    'user.name=Test',
    '-c',
    'user.email=test@example.com',
    'commit',
    '-m',
    'All',
  );

  const prefix = join(folder, 'prefix');
  mkdirSync(prefix);
  await run(folder, 'npm', 'install', '--global', '--prefix', prefix, `git+file://${source}`);
  expect((await run(folder, join(prefix, 'bin/shop'))).stdout).toBe('Karibu\n');
}, 180_000);
