import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readTagsOf } from '../../../../test/fixtures/audioFixtures';
import { TAGGED_FILES } from '../../../../test/fixtures/taggedFiles';
import { LinnetError } from '../errors';

const PROPERTY_OPTIONS = { seed: 1984, numRuns: 50 };
/** The headers and tags of each fixture are within this distance of one of its ends. */
const MAX_DISTANCE_BYTES = 1200;
const ACCEPTED_OUTCOMES = ['valid result', 'no audio stream'];

/** A negative offset counts from the end of the file. */
const offsets = fc.integer({ min: -MAX_DISTANCE_BYTES, max: MAX_DISTANCE_BYTES });
const mutations = fc.record({
  offset: offsets,
  length: fc.integer({ min: 1, max: 4 }),
  value: fc.oneof(fc.constantFrom(0, 0x7f, 0xff), fc.nat(0xff)),
});

function mutateBytes(
  bytes: Uint8Array,
  changes: { offset: number; length: number; value: number }[],
) {
  const copy = new Uint8Array(bytes);
  for (const { offset, length, value } of changes) copy.subarray(offset).fill(value, 0, length);
  return copy;
}

async function getOutcome(bytes: Uint8Array) {
  try {
    const tags = await readTagsOf(bytes);
    await tags.cover?.readBytes();
    const numbers = Object.values(tags).filter((value) => typeof value === 'number');
    return numbers.every(Number.isFinite) && tags.durationMs >= 0
      ? 'valid result'
      : 'invalid result';
  } catch (error) {
    // `readTags` gives any exception this code too, with the exception as its cause.
    const isRecognized =
      error instanceof LinnetError && error.code === 'audio_unreadable' && !error.cause;
    if (isRecognized) return 'no audio stream';
    throw error;
  }
}

describe.each(Object.entries(TAGGED_FILES))('%s', (_, bytes) => {
  it('gives a result after most single mutations', async () => {
    const files = fc
      .sample(mutations, PROPERTY_OPTIONS)
      .map((change) => mutateBytes(bytes, [change]));

    const outcomes = await Promise.all(files.map(getOutcome));

    const resultCount = outcomes.filter((outcome) => outcome === 'valid result').length;
    expect(resultCount).toBeGreaterThan(files.length / 2);
  });

  it('gives a result or no audio stream when mutated', async () => {
    const property = fc.asyncProperty(fc.array(mutations, { minLength: 1 }), async (changes) => {
      expect(ACCEPTED_OUTCOMES).toContain(await getOutcome(mutateBytes(bytes, changes)));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('gives a result or no audio stream when truncated', async () => {
    const property = fc.asyncProperty(offsets, async (end) => {
      expect(ACCEPTED_OUTCOMES).toContain(await getOutcome(bytes.subarray(0, end)));
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
