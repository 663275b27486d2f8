import { TurboModuleRegistry, type TurboModule } from 'react-native';

type OpenedFile = {
  name: string;
  /** On iOS, a `file://` copy that the app owns. On Android, the other app's `content://` file. */
  uri: string;
};

export interface Spec extends TurboModule {
  /**
   * Resolves with the next files that another app opens in Linnet, starting with those that
   * launched it. It never rejects. Only one call may be pending.
   */
  waitForFiles(): Promise<OpenedFile[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('OpenedFiles');
