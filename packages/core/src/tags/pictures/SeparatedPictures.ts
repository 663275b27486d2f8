import type { ByteSource } from '../bytes/ByteSource';
import type { Picture } from '../ParsedTag';

export interface SeparatedPictures {
  /** Located, but not read. */
  pictures: Picture[];
  /** The file for music-metadata, which with `skipCovers` reads none of `pictures` from it. */
  remainder: ByteSource;
}
