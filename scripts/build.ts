import { buildServer, serverSources } from './build/server';
import { refresh } from './build/stale';
import { buildWeb, webSources } from './build/web';

Promise.all([refresh('server', serverSources, buildServer), refresh('web', webSources, buildWeb)]).catch(
  (error: Error) => {
    console.error(`The build failed. ${error.message}`);
    process.exitCode = 1;
  },
);
