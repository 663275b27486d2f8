import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Artwork } from '../../../components/Artwork';
import { IconTile } from '../../../components/ui/IconTile';
import { radius, sizes } from '../../../theme/tokens';
import type { Tone } from '../../../theme/tones';

interface EntryArtworkProps {
  artworkPath: string | null | undefined;
  icon: LucideIcon;
  tone: Tone;
}

/** Shows `icon` until a cover of the file or directory has been read. */
export function EntryArtwork({ artworkPath, icon, tone }: EntryArtworkProps): ReactNode {
  if (!artworkPath) return <IconTile icon={icon} tone={tone} size={sizes.rowArtwork} />;
  return (
    <Artwork
      artworkPath={artworkPath}
      name={artworkPath}
      size={sizes.rowArtwork}
      borderRadius={radius.md}
      placeholderIcon={icon}
    />
  );
}
