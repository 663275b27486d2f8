import { createCore, type Core } from '@linnet/core';
import type { PlatformServices } from '@linnet/core/platform';
import type { ReindexProgress } from '@linnet/core/scanner';
import { create } from 'zustand';

/** `migration` is set while the data of an earlier release is migrated. */
export const useMigrationStore = create<{ migration?: { progress: ReindexProgress | null } }>(
  () => ({}),
);

export type LoadCore = () => Promise<Core>;

/**
 * Every caller of the returned function shares one core. After a failure, the next call tries again.
 * `onCreated` runs before the launch tasks.
 */
export function createCoreLoader(
  services: PlatformServices,
  onCreated?: (core: Core) => void,
): LoadCore {
  let pendingCore: Promise<Core> | null = null;

  async function launchCore(): Promise<Core> {
    try {
      const core = await createCore(services, (progress) =>
        useMigrationStore.setState({ migration: { progress } }),
      );
      onCreated?.(core);
      void core.runLaunchTasks();
      return core;
    } catch (error) {
      pendingCore = null;
      throw error;
    }
  }

  return () => (pendingCore ??= launchCore());
}
