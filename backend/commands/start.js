import closeWithGrace from 'close-with-grace';
import { readConfig } from '#platform/config.js';
import { refuseUnsafeExposure, tlsOptions } from '#platform/exposure.js';
import { setupToken } from '../features/setup/setup.js';
import { startServer } from '../server.js';

export default async function start() {
  const config = readConfig(process.env);
  refuseUnsafeExposure(config);
  const server = await startServer(config, tlsOptions(config));
  closeWithGrace({ logger: server.platform.log }, async ({ err }) => {
    if (err) server.platform.log.fatal({ err }, 'stopping after a fault');
    await server.close();
  });
  const token = await setupToken(server.platform);
  console.log(
    token ? `Set up Meter Tracker at ${server.url}/setup?token=${token}` : `Meter Tracker is at ${server.url}/app`,
  );
}
