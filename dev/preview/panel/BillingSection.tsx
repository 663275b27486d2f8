import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { PURCHASE_OUTCOMES } from '../../billing.fake';
import type { PreviewHandle } from '../previewServices';
import { Toggle } from './Toggle';

const RESPONSE_DELAYS = [
  { label: 'at once', delayMs: 0 },
  { label: 'after 3 s', delayMs: 3000 },
  { label: 'after 12 s (times out)', delayMs: 12_000 },
];

export function BillingSection({ services }: PreviewHandle): ReactNode {
  const { store } = services.billing;
  const { premium, isPending, isOffline, delayMs, nextPurchaseOutcome } = useStore(store);

  function setOwnership(isOwned: boolean): void {
    store.setState({ premium: isOwned, isPending: false });
    // The app learns of a refund or an approval when it next enters the foreground.
    services.appLifecycle.setForeground(true);
  }

  return (
    <section>
      <h2>Store</h2>
      <button onClick={() => setOwnership(!premium)}>
        {premium ? 'Refund the purchase' : 'Grant the purchase'}
      </button>
      {isPending && <button onClick={() => setOwnership(false)}>Decline the purchase</button>}
      <Toggle
        label="Store is offline"
        isChecked={isOffline}
        onChange={(isChecked) => store.setState({ isOffline: isChecked })}
      />
      <label>
        Store answers{' '}
        <select
          value={delayMs}
          onChange={({ target }) => store.setState({ delayMs: Number(target.value) })}
        >
          {RESPONSE_DELAYS.map((option) => (
            <option key={option.label} value={option.delayMs}>
              {option.label}
            </option>
          ))}
        </select>
      </label>
      <label>
        Next purchase is{' '}
        <select
          value={nextPurchaseOutcome}
          onChange={({ target }) =>
            store.setState({ nextPurchaseOutcome: PURCHASE_OUTCOMES[target.selectedIndex] })
          }
        >
          {PURCHASE_OUTCOMES.map((outcome) => (
            <option key={outcome}>{outcome}</option>
          ))}
        </select>
      </label>
    </section>
  );
}
