import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { takeDeferredAction } from '../../navigation/runWhenPremium';
import { useSettings } from '../../stores/useSettings';
import { Paywall } from './Paywall';

/** The paywall as a screen of its own, which closes once premium is unlocked. */
export function PaywallScreen(): ReactNode {
  const navigation = useNavigation();
  const isPremium = useSettings((settings) => settings.premium);
  useEffect(() => {
    if (!isPremium) return;
    navigation.goBack();
    takeDeferredAction()?.();
  }, [isPremium, navigation]);
  // A later purchase must not start what the user has left.
  useEffect(() => () => void takeDeferredAction(), []);
  return <Paywall />;
}
