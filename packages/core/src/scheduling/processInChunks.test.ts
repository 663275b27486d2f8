import { describe, expect, it, vi } from 'vitest';
import { mapInChunks } from './processInChunks';

const LONG_LIST = Array.from({ length: 2500 }, (_, index) => index);

describe('mapInChunks', () => {
  it('keeps the order of a list of several chunks', async () => {
    expect(await mapInChunks(LONG_LIST, String)).toEqual(LONG_LIST.map(String));
  });

  it('lets a timer run during a long list', async () => {
    const onTimeout = vi.fn();
    setTimeout(onTimeout, 0);

    await mapInChunks(LONG_LIST, String);

    expect(onTimeout).toHaveBeenCalled();
  });

  it('waits for no timer during a short list', async () => {
    const onTimeout = vi.fn();
    setTimeout(onTimeout, 0);

    await mapInChunks([1, 2, 3], String);

    expect(onTimeout).not.toHaveBeenCalled();
  });
});
