import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { globSync } from 'tinyglobby';

const sharedSources = ['package.json', 'package-lock.json', 'tsconfig.json', 'scripts/build', 'domain'];

function fingerprint(sources: string[]): string {
  const hash = createHash('sha256');
  for (const file of globSync([...sharedSources, ...sources]).sort()) {
    hash.update(`${file}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Builds `dist/<name>` if its sources have changed. A failed build leaves the previous one in place. */
export async function refresh(name: string, sources: string[], build: (folder: string) => Promise<void>) {
  const folder = `dist/${name}`;
  const stamp = `dist/${name}.sha256`;
  const current = fingerprint(sources);
  if (existsSync(folder) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;

  const started = Date.now();
  const draft = `dist/${name}.draft`;
  console.error(`Building ${folder}…`);
  rmSync(draft, { recursive: true, force: true });
  await build(draft);
  rmSync(folder, { recursive: true, force: true });
  renameSync(draft, folder);
  writeFileSync(stamp, current);
  console.error(`Built ${folder} in ${((Date.now() - started) / 1000).toFixed(1)} s.`);
}
