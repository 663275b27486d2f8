import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { IconButton } from './IconButton';

export function BackButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <IconButton icon={ChevronLeft} size={26} label="Back" onPress={() => navigation.goBack()} />
  );
}
