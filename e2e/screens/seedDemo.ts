import { startServer } from '../support/server';

/** Starts one seeded API for all workers, unless SCREENSHOTS_API_URL names a running one. */
export default async function seedDemo() {
  if (process.env.SCREENSHOTS_API_URL) {
    return undefined;
  }
  const server = await startServer(0);
  try {
    server.runDevCommand('seed');
  } catch (error) {
    server.stop();
    throw error;
  }
  process.env.SCREENSHOTS_API_URL = server.apiUrl;
  return server.stop;
}
