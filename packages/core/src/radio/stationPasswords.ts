import { v4 as createUuid } from 'uuid';
import type { CoreContext } from '../context';
import { enableSecureDelete } from '../database';
import { processInChunks } from '../scheduling';
import type { StationDraft } from './Station';
import { createStationDraft } from './stationDraft';
import { selectPasswordRefs, selectStation, selectStationsWithUserInfo } from './stationRepository';
import { buildStationUpdate, type StationRow } from './stationWrites';

type PasswordDependencies = Pick<CoreContext, 'database' | 'services'>;

export async function readStationPassword(
  { database, services }: PasswordDependencies,
  stationId: string,
): Promise<string | null> {
  const [passwordRef] = await selectPasswordRefs(database, 'id', [stationId]);
  return passwordRef === undefined ? null : services.secretStore.getSecret(passwordRef);
}

/** Deletes those of `passwordRefs` that no station refers to. */
export async function deleteUnusedPasswords(
  { database, services }: PasswordDependencies,
  passwordRefs: readonly string[],
): Promise<void> {
  const usedRefs = await selectPasswordRefs(database, 'passwordRef', passwordRefs);
  for (const passwordRef of passwordRefs) {
    if (!usedRefs.includes(passwordRef)) await services.secretStore.deleteSecret(passwordRef);
  }
}

/**
 * Puts the passwords of `drafts` in the keychain, and passes the rows that refer to them to
 * `writeRows`. Equal passwords share an item, because a provider's list repeats one in every URL.
 */
export async function saveWithPasswords(
  dependencies: PasswordDependencies,
  drafts: readonly StationDraft[],
  writeRows: (rows: StationRow[]) => Promise<void>,
): Promise<void> {
  const refsByPassword = new Map<string | null, string>();
  try {
    for (const { password } of drafts) {
      if (password === null || refsByPassword.has(password)) continue;
      const passwordRef = `station-${createUuid()}`;
      await dependencies.services.secretStore.setSecret(passwordRef, password);
      refsByPassword.set(password, passwordRef);
    }
    await writeRows(
      drafts.map(({ password, ...draft }) => ({
        ...draft,
        passwordRef: refsByPassword.get(password) ?? null,
      })),
    );
  } finally {
    await deleteUnusedPasswords(dependencies, [...refsByPassword.values()]);
  }
}

/** Version 1 stored a station's URL with its password. Repeating this finds nothing to move. */
export async function moveStoredPasswords(dependencies: PasswordDependencies): Promise<void> {
  const { database } = dependencies;
  await processInChunks(await selectStationsWithUserInfo(database), async (stations) => {
    for (const station of stations) {
      const draft = createStationDraft(station);
      if (!draft?.password) continue;
      await enableSecureDelete(database);
      // Two URLs that differed only in their passwords stay two stations.
      const isUrlTaken = (await selectStation(database, 'urlKey', draft.urlKey)) !== null;
      const urlKey = isUrlTaken ? `${draft.urlKey} ${station.id}` : draft.urlKey;
      await saveWithPasswords(dependencies, [{ ...draft, urlKey }], (rows) =>
        database.executeBatch(rows.map((row) => buildStationUpdate(station.id, row, null))),
      );
    }
  });
}
