// npm runs `prepare` after every install in a checkout, and also when another project installs this
// one from a git URL. Only that second case needs a build.
import { execSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

if (realpathSync(process.env.npm_config_local_prefix ?? '.') !== realpathSync('.')) {
  execSync('node --import tsx scripts/build.ts', { stdio: 'inherit' });
}
