import type { ByteSource } from '../bytes/ByteSource';
import type { ParsedTag } from '../ParsedTag';
import type { StreamProperties } from '../parseMetadata';

export interface ParsedContainer {
  properties: StreamProperties;
  /** The tags within the container, in order of precedence. */
  tags: ParsedTag[];
  /** The container without its pictures, where finding the audio would otherwise read them. */
  remainder?: ByteSource;
}
