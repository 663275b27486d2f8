import type { SmartRules } from '@linnet/core/playlists';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { spacing } from '../../../theme/tokens';

interface SmartTemplate {
  name: string;
  rules: Partial<SmartRules>;
}

const TEMPLATES: SmartTemplate[] = [
  {
    name: 'New this month',
    rules: {
      conditions: [{ field: 'dateAdded', operator: 'isInLast', value: 1, unit: 'month' }],
      order: 'recentlyAdded',
    },
  },
  {
    name: 'Top 50',
    rules: {
      conditions: [{ field: 'playCount', operator: 'isGreaterThan', value: 0 }],
      order: 'mostPlayed',
      limit: 50,
    },
  },
  {
    name: 'Never played',
    rules: {
      conditions: [{ field: 'playCount', operator: 'is', value: 0 }],
      order: 'random',
      limit: 100,
    },
  },
  {
    name: 'Forgotten favorites',
    rules: {
      conditions: [
        { field: 'favorite', operator: 'is' },
        { field: 'lastPlayed', operator: 'isNotInLast', value: 6, unit: 'month' },
      ],
      order: 'leastRecentlyPlayed',
    },
  },
];

interface TemplateChipsProps {
  onChoose: (template: SmartTemplate) => void;
}

/** Common playlists that fill the form in one tap. */
export function TemplateChips({ onChoose }: TemplateChipsProps): ReactNode {
  return (
    <View style={styles.section}>
      <Text variant="secondaryStrong" color="textSecondary">
        Or start from an idea
      </Text>
      <View style={styles.chips}>
        {TEMPLATES.map((template) => (
          <Button
            key={template.name}
            label={template.name}
            size="small"
            onPress={() => onChoose(template)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
