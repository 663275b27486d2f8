import { useNavigation } from '@react-navigation/native';
import BrushCleaning from 'lucide-react-native/icons/brush-cleaning';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { CardRow } from '../../components/ui/CardRow';
import { Screen } from '../../components/ui/Screen';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';
import { BackupCard } from '../backup/BackupCard';
import { SoundSection } from '../sound/SoundSection';
import { AppearanceTiles } from './AppearanceTiles';
import { CacheSection } from './CacheSection';
import { PremiumCard } from './PremiumCard';
import { ProtectionSwitch } from './ProtectionSwitch';
import { StorageCard } from './StorageCard';
import { TagEncodingRow } from './TagEncodingRow';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { appVersion } = useCore().services.deviceInfo;
  const isPremium = useSettings((settings) => settings.premium);
  return (
    <Screen title="Settings">
      <ScrollContent>
        {!isPremium && <PremiumCard onPress={() => navigation.navigate('Paywall')} />}
        <View>
          <SectionHeader title="Appearance" />
          <AppearanceTiles />
        </View>
        <SoundSection />
        <View>
          <SectionHeader title="Library" />
          <Card>
            <CardRow
              icon={BrushCleaning}
              title="Cleanup"
              subtitle="Remove songs whose files are gone"
              onPress={() => navigation.navigate('Cleanup')}
            />
            <ProtectionSwitch />
            <TagEncodingRow />
          </Card>
        </View>
        <View>
          <SectionHeader title="Backup" />
          <BackupCard />
        </View>
        <CacheSection />
        <View>
          <SectionHeader title="Storage used" />
          <StorageCard />
        </View>
        <Card>
          <CardRow
            icon={Info}
            title="About"
            subtitle={`Version ${appVersion}, privacy and licenses`}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
