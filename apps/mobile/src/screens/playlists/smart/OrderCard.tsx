import type { SmartOrder } from '@linnet/core/playlists';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Hash from 'lucide-react-native/icons/hash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/ui/Card';
import { CardRow } from '../../../components/ui/CardRow';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';
import { openOptionSheet } from './openOptionSheet';
import { ORDER_LABELS } from './ruleLabels';
import type { SmartPlaylistForm } from './useSmartPlaylistForm';
import { NumberBox } from './valueBoxes';

const INITIAL_LIMIT_TEXT = '50';

export function OrderCard({
  draft: { order, limitText },
  rules,
  showsErrors,
  updateDraft,
}: SmartPlaylistForm): ReactNode {
  const isLimitInvalid = showsErrors && rules.limit === null;
  return (
    <Card>
      <CardRow
        icon={ArrowDownUp}
        title="Order"
        subtitle={ORDER_LABELS[order]}
        onPress={() =>
          openOptionSheet({
            title: 'Order',
            options: Object.keys(ORDER_LABELS) as SmartOrder[],
            selectedOption: order,
            getLabel: (option) => ORDER_LABELS[option],
            onChoose: (option) => updateDraft({ order: option }),
          })
        }
      />
      <SwitchRow
        icon={Hash}
        title="Limit"
        subtitle={limitText === null ? 'Every song that matches' : 'The first songs in this order'}
        isOn={limitText !== null}
        onChange={(isOn) => updateDraft({ limitText: isOn ? INITIAL_LIMIT_TEXT : null })}
      />
      {limitText !== null && (
        <View style={styles.limit}>
          <NumberBox
            aria-label="Number of songs"
            value={limitText}
            onChangeText={(newText) => updateDraft({ limitText: newText })}
          />
          <Text color={isLimitInvalid ? 'errorText' : 'textSecondary'} style={styles.unit}>
            {isLimitInvalid ? 'Enter 1 or more' : 'songs at most'}
          </Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  limit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  unit: { flex: 2 },
});
