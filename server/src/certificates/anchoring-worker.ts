import type { ServerContext } from '../context';
import { runAnchoringStep } from './anchoring';

const POLLING_INTERVAL_MS = 1000;

export async function startAnchoringWorker({
  database,
  jobs,
  logger,
  services: { ledger },
}: ServerContext): Promise<void> {
  if (!ledger) return;

  // During an outage every step fails alike, so only a new error is logged.
  let previousErrorMessage: string | undefined;
  jobs.startLoop('anchor-certificates', POLLING_INTERVAL_MS, async () => {
    try {
      const result = await runAnchoringStep(database, ledger);
      previousErrorMessage = undefined;
      return result === 'continue';
    } catch (error) {
      const { message } = error as Error;
      if (message !== previousErrorMessage) {
        logger.warn({ err: error }, 'Anchoring failed and will be retried');
      }
      previousErrorMessage = message;
      return false;
    }
  });
}
