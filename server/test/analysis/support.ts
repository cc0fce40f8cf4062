import { onTestFinished } from 'vitest';
import { startModelStandIn } from '../../src/analysis/standIn';
import type { Environment } from '../../src/config';
import { serverForTest } from '../support';

/** A server for the running test, with a model that the test controls. */
export async function serverWithModel(settings: Environment = {}) {
  const model = await startModelStandIn();
  onTestFinished(model.close);
  const server = await serverForTest({ AI_BASE_URL: model.url, ...settings });
  const lastData = () => JSON.parse(model.lastRequest!.body.messages[1].content);
  return { server, model, lastData };
}

/** A delay for the model that ends when the test says so. */
export function gate() {
  let open!: () => void;
  const delay = new Promise<void>((resolve) => (open = resolve));
  return { delay, open };
}
