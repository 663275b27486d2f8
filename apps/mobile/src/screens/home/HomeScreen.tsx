import { useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DeferredContent } from '../../components/ui/DeferredContent';
import { IconButton } from '../../components/ui/IconButton';
import { QueryView } from '../../components/ui/QueryView';
import { TabScreen } from '../../components/ui/TabScreen';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { openScreen } from '../../navigation/openScreen';
import { useCore } from '../../stores/useCore';
import { useIsScanning } from '../../stores/useIsScanning';
import { spacing } from '../../theme/tokens';
import { openImportSheet } from '../import/openImportSheet';
import { NoMusicState } from '../library/NoMusicState';
import { ContinueCard } from './ContinueCard';
import { HomeRails } from './HomeRails';
import { QuickActions } from './QuickActions';
import { SkeletonRails } from './SkeletonRails';
import { ScanStatusCard } from './status/ScanStatusCard';
import { SourceStatusCard } from './status/SourceStatusCard';
import { useHomeContent } from './useHomeContent';

function HomeActions(): ReactNode {
  const core = useCore();
  return (
    <>
      <IconButton icon={Search} label="Search" onPress={() => openScreen('Search')} />
      <IconButton icon={Plus} size={24} label="Add music" onPress={() => openImportSheet(core)} />
      <IconButton icon={Settings} label="Settings" onPress={() => openScreen('Settings')} />
    </>
  );
}

export function HomeScreen(): ReactNode {
  const query = useHomeContent();
  const isScanning = useIsScanning();
  const paddingBottom = useContentBottomPadding();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);
  const [isScrolled, setIsScrolled] = useState(false);
  const isEmpty = query.data?.trackCount === 0;

  return (
    <TabScreen title="Home" actions={<HomeActions />} isScrolled={isScrolled}>
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > spacing.xs)}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View style={styles.cards}>
          <ContinueCard />
          <SourceStatusCard />
          <ScanStatusCard />
        </View>
        <DeferredContent>
          {isEmpty && !isScanning && <NoMusicState isInline />}
          <QuickActions hasComposers={query.data?.hasComposers ?? false} />
          <QueryView query={query} skeleton={<SkeletonRails />}>
            {(content) =>
              isEmpty ? isScanning && <SkeletonRails /> : <HomeRails content={content} />
            }
          </QueryView>
        </DeferredContent>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  cards: { paddingHorizontal: spacing.page, paddingTop: spacing.xs },
});
