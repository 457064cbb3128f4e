import { createAnalyticsServer, EVENTS_PATH } from './server';

const host = process.env.ANALYTICS_HOST ?? '127.0.0.1';
const port = Number(process.env.ANALYTICS_PORT ?? 8787);

createAnalyticsServer(console.log).listen(port, host, () => {
  // Standard output carries events only.
  console.error(`Accepting events at http://${host}:${port}${EVENTS_PATH}`);
});
