import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import type { ReactNode } from 'react';
import type { ColorToken } from '../../theme/palettes';
import { IconButton } from './IconButton';

interface MenuButtonProps {
  /** The title of the row or card whose menu it opens. */
  name: string;
  color?: ColorToken;
  onPress: () => void;
}

export function MenuButton({ name, color = 'textTertiary', onPress }: MenuButtonProps): ReactNode {
  return (
    <IconButton
      icon={EllipsisVertical}
      size={18}
      color={color}
      label={`Options for ${name}`}
      onPress={onPress}
    />
  );
}
