import type { CoreContext } from '../context';
import type { Availability } from '../items';
import type { ReadonlyStore } from '../platform';
import type { RadioService } from '../radio';
import type { GetSource, ServerService } from '../sources';
import type { CacheService } from '../transfers';

export interface PlaybackDependencies extends CoreContext {
  availability: ReadonlyStore<Availability>;
  cache: CacheService;
  getSource: GetSource;
  servers: ServerService;
  radio: Pick<RadioService, 'resolveStream'>;
}
