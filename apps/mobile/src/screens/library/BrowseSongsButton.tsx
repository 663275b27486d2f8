import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';

/** Returns from an empty list to the Songs tab. */
export function BrowseSongsButton(): ReactNode {
  const navigation = useNavigation();
  return (
    <Button
      label="Browse songs"
      variant="filled"
      onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Songs' }))}
    />
  );
}
