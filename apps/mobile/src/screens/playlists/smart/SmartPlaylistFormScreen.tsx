import { useRoute } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { PlaylistNameField } from '../../../components/playlists/PlaylistNameField';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { ScreenFooter } from '../../../components/ui/ScreenFooter';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import type { RouteOf } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { ConditionList } from './ConditionList';
import { MatchCount, MatchPreview } from './MatchPreview';
import { OrderCard } from './OrderCard';
import { createSmartDraft } from './ruleDrafts';
import { TemplateChips } from './TemplateChips';
import { useSmartPlaylistForm } from './useSmartPlaylistForm';

export function SmartPlaylistFormScreen(): ReactNode {
  const { playlist } = useRoute<RouteOf<'SmartPlaylistForm'>>().params;
  const scrollRef = useRef<ScrollView>(null);
  const form = useSmartPlaylistForm(playlist, () => scrollRef.current?.scrollTo({ y: 0 }));
  const { draft, rules, updateDraft } = form;

  return (
    <Screen title={playlist ? 'Edit smart playlist' : 'New smart playlist'}>
      <ScrollContent ref={scrollRef} keyboardDismissMode="on-drag">
        <PlaylistNameField
          playlistId={playlist?.id ?? null}
          isSaving={form.isSaving}
          placeholder="Such as “Late-night jazz”"
          value={draft.name}
          errorMessage={form.nameError}
          onChangeText={(name) => updateDraft({ name })}
        />
        <ConditionList {...form} />
        {!playlist && draft.conditions.length === 0 && (
          <TemplateChips
            onChoose={(template) =>
              updateDraft(createSmartDraft(draft.name || template.name, template.rules))
            }
          />
        )}
        <OrderCard {...form} />
        <MatchPreview rules={rules} />
      </ScrollContent>
      <ScreenFooter>
        <View style={styles.footer}>
          <MatchCount rules={rules} errorMessage={form.ruleError} />
          <Button
            label={playlist ? 'Save' : 'Create'}
            variant="filled"
            isBusy={form.isSaving}
            onPress={form.submitForm}
            style={styles.saveButton}
          />
        </View>
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  saveButton: { minWidth: 120 },
});
