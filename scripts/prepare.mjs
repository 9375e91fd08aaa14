// npm runs `prepare` after every install in a checkout, and also when another project installs this
// one from a git URL. Only that second case needs a build.
import { execSync } from 'node:child_process';
import { existsSync, realpathSync } from 'node:fs';

if (realpathSync(process.env.npm_config_local_prefix ?? '.') !== realpathSync('.')) {
  // With --global, npm links its temporary clone instead of installing the build tools into it.
  if (!existsSync('node_modules')) {
    console.error(
      'npm cannot build a git URL for a --global install. Leave out --global, or run `npm pack` in a clone and install that file.',
    );
    process.exit(1);
  }
  execSync('node --import tsx scripts/build.ts', { stdio: 'inherit' });
}
