import { groupByKey } from '../../scheduling';
import { getFileName } from '../../text';
import {
  canHaveSameAudio,
  getLocationKey,
  getPathSuffix,
  haveSameDuration,
  isCueTrack,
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

/** In order of precedence. The tags follow, and the path alone is the last rule. */
const CONTENT_RULES: Rule[] = [
  {
    getKey: (file) => `${getLocationKey(file)}\n${file.contentHash}`,
    accepts: canHaveSameAudio,
    allowsTies: true,
  },
  { getKey: (file) => file.contentHash, accepts: canHaveSameAudio, allowsTies: true },
  { getKey: (file) => file.audioKey, accepts: canHaveSameAudio, allowsTies: true },
];
const TAG_RULE: Rule = { getKey: (file) => file.tagKey, accepts: haveSameDuration };

/** Within an image, links follow the audio. A track whose index moved has its tags or its number. */
const TRACK_KEYS: GetKey[] = [
  (file) => String(file.startSample),
  (file) => (isCueTrack(file) ? file.tagKey : null),
  (file) => (isCueTrack(file) ? String(file.trackNo) : null),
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

/** Turns each rule that recognizes a file into rules that recognize one of its tracks. */
function listRules(files: readonly FileIdentity[], canPairByPath: CanPair): Rule[] {
  const trackKeys = files.some(isCueTrack) ? TRACK_KEYS : TRACK_KEYS.slice(0, 1);
  const addTrackKeys = (rule: Rule): Rule[] =>
    trackKeys.map((getTrackKey) => ({ ...rule, getKey: combineKeys(rule.getKey, getTrackKey) }));
  return [
    ...CONTENT_RULES.flatMap(addTrackKeys),
    TAG_RULE,
    ...addTrackKeys({ getKey: getLocationKey, accepts: canPairByPath }),
  ];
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

  for (const rule of listRules(files, canPairByPath)) {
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
