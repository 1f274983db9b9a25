import { closeOnSignal } from './close-on-signal';
import { createProductionOptions } from './production-options';
import { startServer } from './start-server';
import { exitOnStartupError } from './startup-error';

const server = await createProductionOptions().then(startServer).catch(exitOnStartupError);
closeOnSignal(server.close);

const { logger, sealKey } = server.dependencies;
logger.info({ port: server.port, server_key_id: sealKey.id }, 'server started');
