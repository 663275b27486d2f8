import { getErrorCode, type ErrorCode } from '../../../errors';
import type { ServerEndpoint } from './WebDavServer';

/** How long an endpoint that works waits for a preferred one. A home network answers much sooner. */
const PREFERENCE_TIMEOUT_MS = 750;
/** When every endpoint fails, the first of these that occurred is reported. */
const FAILURE_PRECEDENCE: ErrorCode[] = [
  'server_busy',
  'certificate_changed',
  'certificate_untrusted',
];

export interface EndpointOutcome {
  endpoint: ServerEndpoint;
  /** Null when `verifyEndpoint` resolved. */
  error: unknown;
}

function findMainFailure(outcomes: readonly EndpointOutcome[]): EndpointOutcome | undefined {
  const [failure] = FAILURE_PRECEDENCE.flatMap((code) =>
    outcomes.filter(({ error }) => getErrorCode(error) === code),
  );
  return failure ?? outcomes[0];
}

/** Verifies all `endpoints` at once. Resolves with the first in order that passes, or with a failure. */
export function selectEndpoint(
  endpoints: readonly ServerEndpoint[],
  verifyEndpoint: (endpoint: ServerEndpoint) => Promise<unknown>,
): Promise<EndpointOutcome> {
  return new Promise((resolve) => {
    const outcomes: (EndpointOutcome | undefined)[] = endpoints.map(() => undefined);
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      resolveIfDecided();
    }, PREFERENCE_TIMEOUT_MS);

    function resolveIfDecided(): void {
      const settledOutcomes = outcomes.filter((outcome) => outcome !== undefined);
      const candidates = hasTimedOut ? settledOutcomes : outcomes;
      const success = candidates.find((outcome) => outcome === undefined || outcome.error === null);
      const isComplete = settledOutcomes.length === endpoints.length;
      const decision = success ?? (isComplete ? findMainFailure(settledOutcomes) : undefined);
      if (!decision) return;
      clearTimeout(timer);
      resolve(decision);
    }

    endpoints.forEach((endpoint, index) => {
      function recordOutcome(error: unknown): void {
        outcomes[index] = { endpoint, error };
        resolveIfDecided();
      }
      verifyEndpoint(endpoint).then(() => recordOutcome(null), recordOutcome);
    });
  });
}
