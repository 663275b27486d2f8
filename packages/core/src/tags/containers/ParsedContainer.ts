import type { ParsedTag } from '../ParsedTag';
import type { StreamProperties } from '../parseMetadata';

export interface ParsedContainer {
  properties: StreamProperties;
  /** The tags within the container, in order of precedence. */
  tags: ParsedTag[];
}
