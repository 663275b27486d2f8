import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { showErrorToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';

export function ProtectionSwitch(): ReactNode {
  const { settings } = useCore();
  return (
    <SwitchRow
      icon={ShieldCheck}
      title="Protect favorites and playlists"
      subtitle="During cleanup"
      isOn={useSettings((state) => state.protectOnCleanup)}
      onChange={(protectOnCleanup) =>
        void settings.updateSettings({ protectOnCleanup }).catch(showErrorToast)
      }
    />
  );
}
