import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** The `dataSync` foreground service. */
export interface Spec extends TurboModule {
  /**
   * Starts the service, or updates its notification. A negative `percent` is indeterminate.
   * Android can refuse a start in the background, and stops the service after six hours there.
   */
  showProgress(title: string, text: string, percent: number): void;
  stopService(): void;
}

/** Null on iOS, for which codegen skips a module whose name ends in "Android". */
export default TurboModuleRegistry.get<Spec>('DataSyncAndroid');
