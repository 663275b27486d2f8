import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with false on a phone that has no output switcher. */
  showDialog(): Promise<boolean>;
}

/** Null on iOS, for which codegen skips a module whose name ends in "Android". */
export default TurboModuleRegistry.get<Spec>('OutputSwitcherAndroid');
