import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useSettings } from '../../stores/useSettings';
import { Paywall } from './Paywall';

/** The paywall as a screen of its own, which closes once premium is unlocked. */
export function PaywallScreen(): ReactNode {
  const navigation = useNavigation();
  const isPremium = useSettings((settings) => settings.premium);
  useEffect(() => {
    if (isPremium) navigation.goBack();
  }, [isPremium, navigation]);
  return <Paywall />;
}
