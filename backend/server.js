import { StartError } from '#platform/config.js';
import { openPlatform } from '#platform/index.js';
import { movePhotosOut } from '#platform/photos/move.js';
import { startUpkeep } from '#platform/upkeep.js';
import { buildApp } from './app.js';
import { indexJobs } from './features/jobs/index-keys.js';

/** Opens the database and listens. `options` go to `openPlatform` and `buildApp`. */
export async function startServer(config, options) {
  const platform = await openPlatform(config, options);
  await indexJobs(platform);
  await movePhotosOut(platform);
  const stopUpkeep = startUpkeep(platform);
  const app = await buildApp(platform, options);

  async function close() {
    // Node closes idle connections only once, so one that finishes its request later would hold up the stop.
    const sweeping = setInterval(() => app.server.closeIdleConnections(), 50);
    await app.close().finally(() => clearInterval(sweeping));
    await stopUpkeep();
    await platform.close();
  }

  try {
    await app.listen({ host: config.host, port: config.port, backlog: 4096 });
  } catch (error) {
    await close();
    throw new StartError(
      `Cannot listen on ${config.host}:${config.port} (${error.code}). Choose another HOST or PORT.`,
    );
  }
  return { app, platform, url: app.publicUrl(), close };
}
