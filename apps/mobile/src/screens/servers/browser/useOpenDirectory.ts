import type { SourceLocation } from '@linnet/core/sources';
import { useReturnOrPush } from '../../../navigation/useReturnOrPush';

/** Returns a function that goes back to a directory if it is open, and otherwise pushes it. */
export function useOpenDirectory(serverId: string): (directory: SourceLocation) => void {
  const openBrowser = useReturnOrPush('RemoteBrowser');
  return ({ path, documentId }) => openBrowser({ serverId, path, documentId });
}
