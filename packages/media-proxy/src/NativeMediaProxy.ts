import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Resolves with a `CommandReply`, whose `ArrayBuffer` has no codegen type. */
  runCommand: (name: string, argumentsJson: string) => Promise<CodegenTypes.UnsafeObject>;
}

/** Creates the module on the first call. Returns null in a build that leaves it unlinked. */
export function loadNativeMediaProxy(): Spec | null {
  return TurboModuleRegistry.get<Spec>('MediaProxy');
}
