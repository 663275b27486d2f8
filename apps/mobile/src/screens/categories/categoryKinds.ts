import type { CategoryKind } from '@linnet/core/library';
import type { LucideIcon } from 'lucide-react-native';
import Feather from 'lucide-react-native/icons/feather';
import Guitar from 'lucide-react-native/icons/guitar';

export const CATEGORY_ICONS: Record<CategoryKind, LucideIcon> = {
  genres: Guitar,
  composers: Feather,
};

export const CATEGORY_NOUNS = { genres: 'Genre', composers: 'Composer' } as const;
