import { groupByKey } from '../../scheduling';
import { getFileName } from '../../text';
import {
  canHaveSameAudio,
  getLocationKey,
  getPathSuffix,
  haveSameDuration,
  type FileIdentity,
  type StoredFile,
} from './FileIdentity';

type GetKey = (file: FileIdentity) => string | null;

type CanPair = (file: FileIdentity, stored: StoredFile) => boolean;

interface Rule {
  getKey: GetKey;
  accepts: CanPair;
  /** Files with the same content are interchangeable, so they are paired in order. */
  allowsTies?: boolean;
}

/** In order of precedence. The path alone is the last rule. */
const CONTENT_RULES: Rule[] = [
  {
    getKey: (file) => `${getLocationKey(file)}\n${file.contentHash}`,
    accepts: canHaveSameAudio,
    allowsTies: true,
  },
  { getKey: (file) => file.contentHash, accepts: canHaveSameAudio, allowsTies: true },
  { getKey: (file) => file.audioKey, accepts: canHaveSameAudio, allowsTies: true },
  { getKey: (file) => file.tagKey, accepts: haveSameDuration },
];

/** Each rule is tried with each of these, so that the more similar of two candidates is chosen. */
const TIE_BREAKERS: GetKey[] = [
  getLocationKey,
  getPathSuffix,
  (file) => getFileName(file.path),
  (file) => file.tagKey,
  (file) => file.modifiedAt,
  () => '',
];

function combineKeys(getKey: GetKey, getTieBreaker: GetKey): GetKey {
  return (file) => {
    const keys = [getKey(file), getTieBreaker(file)];
    return keys.includes(null) ? null : keys.join('\0');
  };
}

/** Pairs `files` one to one with the tracks of `candidates`, of which earlier ones are preferred. */
export function findPreviousFiles<Stored extends StoredFile>(
  files: readonly FileIdentity[],
  candidates: readonly Stored[],
  canPairByPath: CanPair,
): Map<FileIdentity, Stored> {
  const previousFiles = new Map<FileIdentity, Stored>();
  const matchedTrackIds = new Set<string>();

  function pairFiles(
    rule: Rule,
    group: readonly FileIdentity[],
    storedGroup: readonly Stored[],
  ): void {
    const canPair = (file: FileIdentity, stored: Stored): boolean =>
      !matchedTrackIds.has(stored.trackId) && rule.accepts(file, stored);
    const isTie = (file: FileIdentity, stored: Stored): boolean =>
      group.some((other) => other !== file && canPair(other, stored)) ||
      storedGroup.some((other) => other.trackId !== stored.trackId && canPair(file, other));

    for (const file of group) {
      const stored = storedGroup.find((candidate) => canPair(file, candidate));
      if (!stored || (!rule.allowsTies && isTie(file, stored))) continue;
      previousFiles.set(file, stored);
      matchedTrackIds.add(stored.trackId);
    }
  }

  for (const rule of [...CONTENT_RULES, { getKey: getLocationKey, accepts: canPairByPath }]) {
    for (const getTieBreaker of TIE_BREAKERS) {
      const unmatchedFiles = files.filter((file) => !previousFiles.has(file));
      if (unmatchedFiles.length === 0 || candidates.length === 0) return previousFiles;

      const getKey = combineKeys(rule.getKey, getTieBreaker);
      const candidatesByKey = groupByKey(candidates, getKey);
      for (const [key, group] of groupByKey(unmatchedFiles, getKey)) {
        if (key !== null) pairFiles(rule, group, candidatesByKey.get(key) ?? []);
      }
    }
  }
  return previousFiles;
}
