import type { Service } from '../../stack/service';
import { startStack } from '../../stack/startStack';

declare global {
  /** Jest's global setup and teardown share state only through `globalThis`. */
  var testStack: Service | undefined;
}

export default async function startTestStack(): Promise<void> {
  globalThis.testStack = await startStack({ defaultPortOffset: 20 });
}
