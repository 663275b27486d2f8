import { MAX_SERVER_ADDRESSES, MAX_SERVER_NAME_LENGTH } from '@linnet/core/sources';
import { useRoute } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, type ScrollView, type TextInput } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { getErrorMessage } from '../../../messages/getErrorMessage';
import type { RouteOf } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { useServer } from '../useServer';
import { AddressCard } from './AddressCard';
import { AddressField } from './AddressField';
import { CredentialFields } from './CredentialFields';
import { useServerForm } from './useServerForm';

/** Keeps the fields above a failed test's result in view. */
const RESULT_SCROLL_MARGIN = 240;

export function ServerFormScreen(): ReactNode {
  const server = useServer(useRoute<RouteOf<'ServerForm'>>().params.serverId);
  const form = useServerForm(server);
  const { draft, urls, updateDraft, fieldErrors, submitDraft, isBusy, isSubmitting } = form;
  const scrollRef = useRef<ScrollView>(null);
  const urlRef = useRef<TextInput>(null);
  const usernameRef = useRef<TextInput>(null);
  const submitLabel = server ? 'Save' : 'Connect';

  function scrollToResult(offsetY: number): void {
    scrollRef.current?.scrollTo({ y: Math.max(0, offsetY - RESULT_SCROLL_MARGIN) });
  }

  return (
    <Screen title={server ? 'Edit server' : 'Add server'}>
      <ScrollContent ref={scrollRef}>
        <AddressCard form={form} index={0} onFailureShown={scrollToResult}>
          <TextField
            label="Name"
            placeholder="Optional"
            value={draft.name}
            onChangeText={(name) => updateDraft({ name })}
            readOnly={isBusy}
            maxLength={MAX_SERVER_NAME_LENGTH}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => urlRef.current?.focus()}
          />
          <AddressField
            form={form}
            index={0}
            ref={urlRef}
            onSubmit={() => usernameRef.current?.focus()}
          />
          <CredentialFields
            username={draft.username}
            password={draft.password ?? ''}
            // An emptied password field keeps the saved password, as its placeholder says.
            onChange={(changes) =>
              updateDraft(changes.password === '' ? { password: null } : changes)
            }
            onSubmit={submitDraft}
            isReadOnly={isBusy}
            usernameRef={usernameRef}
            usernameError={fieldErrors?.username && getErrorMessage(fieldErrors.username)}
            passwordPlaceholder={server && 'Unchanged'}
          />
        </AddressCard>
        {[...urls.keys()].slice(1).map((index) => (
          <AddressCard key={index} form={form} index={index} onFailureShown={scrollToResult}>
            <AddressField form={form} index={index} onSubmit={() => form.testAddress(index)} />
          </AddressCard>
        ))}
        {urls.length < MAX_SERVER_ADDRESSES && (
          <Button
            label={urls.length === 1 ? 'Add an away address' : 'Add a third address'}
            icon={Plus}
            variant="text"
            isDisabled={isBusy}
            onPress={() => form.setUrls([...urls, ''])}
            style={styles.addButton}
          />
        )}
        {form.errorCode && (
          <Notice icon={CircleAlert} tone="error" message={getErrorMessage(form.errorCode)} />
        )}
        <Button
          label={isSubmitting ? 'Testing the connection…' : submitLabel}
          variant="filled"
          size="large"
          isBusy={isSubmitting}
          isDisabled={isBusy && !isSubmitting}
          onPress={submitDraft}
        />
        <Text variant="secondary" color="textSecondary" isCentered>
          Your password is kept in this phone’s secure storage, and is sent only to this server.
        </Text>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps Connect on the screen of a small phone.
  addButton: { marginVertical: -spacing.sm },
});
