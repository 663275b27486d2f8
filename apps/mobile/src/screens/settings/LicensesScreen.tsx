import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { licenses } from '../../../assets/licenses.json';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useContentBottomPadding } from '../../hooks/useContentBottomPadding';
import { openOverlay } from '../../stores/overlayStore';
import { spacing } from '../../theme/tokens';

/** A row of dashes is as wide as the original file, so it would wrap over several lines. */
const HORIZONTAL_RULE = / ?[-=]{10,} ?/g;

function openLicenseText(name: string, text: string): void {
  openOverlay(
    <Sheet title={name}>
      <Text variant="secondary" color="textSecondary" selectable style={styles.text}>
        {text.replace(HORIZONTAL_RULE, '')}
      </Text>
    </Sheet>,
  );
}

export function LicensesScreen(): ReactNode {
  const paddingBottom = useContentBottomPadding();
  return (
    <Screen title="Licenses">
      <FlatList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { name, license, text } }) => (
          <ListRow
            title={name}
            subtitle={license}
            leading={null}
            trailing={<Icon icon={ChevronRight} size={18} color="textTertiary" />}
            onPress={() => openLicenseText(name, text)}
          />
        )}
        ListHeaderComponent={
          <Text color="textSecondary" style={styles.text}>
            Linnet is built with this open-source software.
          </Text>
        }
        contentContainerStyle={{ paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.page, paddingVertical: spacing.sm },
});
