import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { playScenario } from './play';

async function problemsOf(file) {
  try {
    const text = readFileSync(resolve(process.env.INIT_CWD ?? '', file), 'utf8');
    return await playScenario(JSON.parse(text));
  } catch (error) {
    return [error.message];
  }
}

async function main(files) {
  if (files.length === 0) {
    console.error('Usage: npm run scenario -- FILE…');
    return 2;
  }
  let failed = 0;
  for (const file of files) {
    const problems = await problemsOf(file);
    for (const problem of problems) console.log(`${file}: ${problem}`);
    if (problems.length > 0) failed++;
  }
  console.log(`${files.length - failed} passed, ${failed} failed`);
  return failed === 0 ? 0 : 1;
}

main(process.argv.slice(2)).then((code) => (process.exitCode = code));
