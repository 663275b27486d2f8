import { describe, expect, it } from 'vitest';
import { createReadQueue } from './readQueue';

async function listReadOrder(directoryPaths: string[], priorityPath: string | null) {
  const readPaths: string[] = [];
  const readQueue = createReadQueue(
    { getPriorityPath: () => priorityPath, stopWithError: expect.unreachable },
    async ([files]) => void readPaths.push(files.directoryPath),
  );
  directoryPaths.forEach((directoryPath) => readQueue.addFiles(directoryPath, [{ directoryPath }]));
  await readQueue.drainQueue();
  return readPaths;
}

describe('createReadQueue', () => {
  it.each([
    [null, ['A', 'Bo/CD1', 'Bob', 'Bo']],
    ['Cy', ['A', 'Bo/CD1', 'Bob', 'Bo']],
    ['Bo', ['Bo', 'Bo/CD1', 'A', 'Bob']],
  ])('with the priority path %s reads in the order %j', async (priorityPath, expectedPaths) => {
    expect(await listReadOrder(['A', 'Bo/CD1', 'Bob', 'Bo'], priorityPath)).toEqual(expectedPaths);
  });
});
