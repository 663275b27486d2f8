import { describe, expect, it } from 'vitest';
import { tapButton, tapRow } from '../../dev/automation/phoneActions';
import { configureStore, openRadio } from '../../dev/automation/radioActions';
import { openPhone } from './openPhone';

describe('acceptance check 5: premium gate', () => {
  it('opens the paywall for Radio, and continues to Radio after the purchase', async () => {
    const { page } = await openPhone({ hasDemoMusic: true });
    const getHeadings = () => page.getByRole('heading').allTextContents();
    // The tap on Buy would fail if the mini player covered it.
    await tapRow(page, 'Blue Hour');
    await openRadio(page);
    await expect.poll(getHeadings).toContain('Linnet Premium');

    await tapButton(page, 'Buy Premium');

    await expect.poll(getHeadings).toEqual(['Radio', 'No stations yet']);
  });
});

describe('a refund', () => {
  it('locks Radio at the next launch', async () => {
    const { page } = await openPhone({ isPremium: true });
    await configureStore(page, { premium: false });

    await page.reload();
    await openRadio(page);

    await expect
      .poll(() => page.getByRole('heading').allTextContents())
      .toContain('Linnet Premium');
  });
});
