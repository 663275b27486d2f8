import type { Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { tapButton, tapRow } from '../../dev/automation/phoneActions';
import { openRadio } from '../../dev/automation/radioActions';
import { openPhone } from './openPhone';

const listHeadings = (page: Page) => page.getByRole('heading').allTextContents();

describe('acceptance check 5: premium gate', () => {
  it('opens the paywall for Radio', async () => {
    const { page } = await openPhone({ initialTab: 'Home' });

    await tapButton(page, /^Radio/);

    await expect.poll(() => listHeadings(page)).toContain('Linnet Premium');
  });

  it('continues to Radio after the purchase', async () => {
    const { page } = await openPhone({ demoDirectory: 'Ana Marlow/Low Tide' });
    // The tap on Buy would fail if the mini player covered it.
    await tapRow(page, 'Blue Hour');
    await openRadio(page);

    await tapButton(page, 'Buy Premium');

    await expect.poll(() => listHeadings(page)).toEqual(['Radio', 'No stations yet']);
  });
});
