import { forEachInChunks } from '../../scheduling';
import type { Candidate } from './candidateRepository';
import { splitPathKeys } from './entryPaths';

/** Follows the last segment of each path. No segment is empty. */
const END_OF_PATH = '';

export interface IndexedCandidate {
  candidate: Candidate;
  /** The result of `splitPathKeys`. */
  segments: string[];
}

/** The files whose paths end in the same `depth` segments. */
export interface SuffixNode {
  depth: number;
  files: IndexedCandidate[];
  /** Built at the first lookup, because most file names are unique without their directory. */
  children?: Map<string, SuffixNode>;
}

function addToChild(
  children: Map<string, SuffixNode>,
  depth: number,
  file: IndexedCandidate,
): void {
  const segment = file.segments[depth] ?? END_OF_PATH;
  const child = children.get(segment);
  if (child) child.files.push(file);
  else children.set(segment, { depth: depth + 1, files: [file] });
}

function findChild(node: SuffixNode, segment: string): SuffixNode | undefined {
  if (!node.children) {
    node.children = new Map();
    for (const file of node.files) addToChild(node.children, node.depth, file);
  }
  return node.children.get(segment);
}

/** The root has no files of its own. */
export async function createSuffixTree(candidates: readonly Candidate[]): Promise<SuffixNode> {
  const children = new Map<string, SuffixNode>();
  await forEachInChunks(candidates, (candidate) =>
    addToChild(children, 0, { candidate, segments: splitPathKeys(candidate.path) }),
  );
  return { depth: 0, files: [], children };
}

export function findLongestSuffix(root: SuffixNode, segments: readonly string[]): SuffixNode {
  let node = root;
  for (const segment of segments) {
    const child = findChild(node, segment);
    if (!child) break;
    node = child;
  }
  return node;
}

/** Returns the files whose whole path has `segments`, in any source. */
export function findWholePath(root: SuffixNode, segments: readonly string[]): IndexedCandidate[] {
  const node = findLongestSuffix(root, [...segments, END_OF_PATH]);
  return node.depth > segments.length ? node.files : [];
}
