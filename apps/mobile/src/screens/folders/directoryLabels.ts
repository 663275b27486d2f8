import type { DirectorySource } from '@linnet/core/library';
import type { SourceType } from '@linnet/core/sources';
import { getFileName } from '@linnet/core/text';
import type { LucideIcon } from 'lucide-react-native';
import FileMusic from 'lucide-react-native/icons/file-music';
import Folder from 'lucide-react-native/icons/folder';
import Server from 'lucide-react-native/icons/server';

export const SOURCE_ICONS: Record<SourceType, LucideIcon> = {
  imported: FileMusic,
  folder: Folder,
  webdav: Server,
};

/** A source's top directory has the source's name. */
export function getDirectoryName(
  { sourceType, sourceName }: DirectorySource,
  path: string,
): string {
  if (sourceType === 'imported') return 'Imported files';
  return getFileName(path) || sourceName || 'Removed server';
}
