import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves when the task is over: true if the OS expired it, and false after `endTask`. */
  beginTask(taskId: number, name: string): Promise<boolean>;
  /** Does nothing when the task is already over. */
  endTask(taskId: number): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('BackgroundTask');
