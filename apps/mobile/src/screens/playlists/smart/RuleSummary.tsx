import type { SmartRules } from '@linnet/core/playlists';
import Pencil from 'lucide-react-native/icons/pencil';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../components/items/itemLabels';
import { Card } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { IconTile } from '../../../components/ui/IconTile';
import { RowPressable } from '../../../components/ui/RowPressable';
import { Text } from '../../../components/ui/Text';
import { formatCount } from '../../../messages/formatValues';
import { spacing } from '../../../theme/tokens';
import { describeCondition, describeOrder, MATCH_CONJUNCTIONS } from './ruleLabels';

const MAX_LISTED_CONDITIONS = 3;

interface RuleSummaryProps {
  rules: SmartRules;
  onPress: () => void;
}

export function RuleSummary({ rules, onPress }: RuleSummaryProps): ReactNode {
  const { conditions, match } = rules;
  const lines = conditions.length > 0 ? conditions.map(describeCondition) : ['All songs'];
  const unlistedCount = lines.length - MAX_LISTED_CONDITIONS;
  return (
    <Card style={styles.card}>
      <RowPressable accessibilityHint="Edits the rules" onPress={onPress} style={styles.summary}>
        <IconTile icon={Sparkles} />
        <View style={styles.labels}>
          {lines.slice(0, MAX_LISTED_CONDITIONS).map((line, index) => (
            <Text key={index} variant="secondaryMedium" numberOfLines={2}>
              {index > 0 && (
                <Text
                  variant="secondary"
                  color="textSecondary"
                >{`${MATCH_CONJUNCTIONS[match]} `}</Text>
              )}
              {line}
            </Text>
          ))}
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              unlistedCount > 0 && formatCount(unlistedCount, 'more rule'),
              describeOrder(rules),
            ])}
          </Text>
        </View>
        <Icon icon={Pencil} size={16} color="textTertiary" />
      </RowPressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
  summary: { gap: spacing.md, padding: spacing.md },
  labels: { flex: 1, gap: 2 },
});
