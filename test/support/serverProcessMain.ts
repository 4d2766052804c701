import { startDevServer } from '../../dev/server/startDevServer';

const [databaseUrl, mediaDirectory] = process.argv.slice(2);
const server = await startDevServer({ databaseUrl, mediaDirectory });
process.on('disconnect', () => process.exit());
process.send(server.url);
