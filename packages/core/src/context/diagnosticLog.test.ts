import { describe, expect, it } from 'vitest';

import { createTestCore } from '../../../../test/harness/testCore';
import type { Core } from '../createCore';
import { LinnetError } from '../errors';
import { MAX_LOG_ENTRIES } from './diagnosticLog';

const listMessages = ({ log }: Core) => log.store.getState().entries.map(({ message }) => message);

describe('the diagnostic log', () => {
  it('records a background failure with its causes', async () => {
    const { core } = await createTestCore();
    const cause = new RangeError('offset is\n-1');

    core.events.emit('backgroundFailure', new LinnetError('file_io_failed', 'read', { cause }));

    expect(listMessages(core)).toEqual([
      'Background work failed: file_io_failed (read), caused by RangeError (offset is -1)',
    ]);
  });

  it.each([
    ['https://ana:p@ss/w?rd@nas.local/dav/', 'https://nas.local/dav/'],
    ['http://radio.test/live?token=abc failed', 'http://radio.test/live failed'],
    [`http://127.0.0.1:4000/${'5f'.repeat(16)}/sources/1`, 'http://127.0.0.1:4000/sources/1'],
    ['Authorization: Basic YW5hOnNlY3JldA==', 'Authorization: Basic [removed]'],
    ['Digest username="ana", response="6629fae4"', 'Digest [removed]'],
  ])('stores %j as %j', async (message, expected) => {
    const { core } = await createTestCore();

    core.log.recordEvent(message);

    expect(listMessages(core)).toEqual([expected]);
  });

  it('keeps only the latest entries', async () => {
    const { core } = await createTestCore();
    const events = Array.from({ length: MAX_LOG_ENTRIES + 5 }, (_, index) => `Event ${index}`);

    events.forEach((event) => core.log.recordEvent(event));

    expect(listMessages(core)).toEqual(events.slice(5));
  });

  it('lists a repeated message once', async () => {
    const { core } = await createTestCore();
    core.log.recordEvent('Probe failed');

    core.log.recordEvent('Probe failed');

    expect(listMessages(core)).toEqual(['Probe failed']);
  });

  it('survives a relaunch', async () => {
    const { core, relaunchCore } = await createTestCore();

    core.log.recordEvent('Probe failed');

    expect((await relaunchCore()).log.store.getState()).toEqual(core.log.store.getState());
  });
});
