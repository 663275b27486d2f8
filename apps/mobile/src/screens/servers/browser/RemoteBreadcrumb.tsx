import { getParentLocation, type SourceLocation, type WebDavServer } from '@linnet/core/sources';
import Server from 'lucide-react-native/icons/server';
import type { ReactNode } from 'react';
import { Breadcrumb } from '../../../components/ui/Breadcrumb';
import { formatServerAddress, getDirectoryTitle } from '../serverLabels';
import { useOpenDirectory } from './useOpenDirectory';

/** Returns the ancestors of `location`, from the top directory down. */
function listAncestors(location: SourceLocation): SourceLocation[] {
  if (location.path === '') return [];
  const parent = getParentLocation(location);
  return [...listAncestors(parent), parent];
}

interface RemoteBreadcrumbProps {
  server: WebDavServer;
  location: SourceLocation;
}

export function RemoteBreadcrumb({ server, location }: RemoteBreadcrumbProps): ReactNode {
  const openDirectory = useOpenDirectory(server.id);
  const ancestors = listAncestors(location).map((ancestor) => ({
    label: getDirectoryTitle(server, ancestor.path),
    onPress: () => openDirectory(ancestor),
  }));
  const currentLabel =
    location.path === '' ? formatServerAddress(server) : getDirectoryTitle(server, location.path);

  return <Breadcrumb icon={Server} ancestors={ancestors} currentLabel={currentLabel} />;
}
