import { serveWebExport } from '../../dev/stack/expo';
import { shouldReuseStack, startStack } from '../../dev/stack/startStack';

/** Starts the backend and the web export, and returns the teardown. */
export default async function startServers(): Promise<() => Promise<void>> {
  const stack = await startStack({ defaultPortOffset: 40 });
  try {
    const webServer = shouldReuseStack() ? null : await serveWebExport();
    return async () => {
      await webServer?.stop();
      await stack.stop();
    };
  } catch (error) {
    await stack.stop();
    throw error;
  }
}
