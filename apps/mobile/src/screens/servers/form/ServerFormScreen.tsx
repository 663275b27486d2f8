import { MAX_SERVER_NAME_LENGTH } from '@linnet/core/sources';
import { useRoute } from '@react-navigation/native';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView, type TextInput } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Screen } from '../../../components/ui/Screen';
import { ScrollContent } from '../../../components/ui/ScrollContent';
import { Text } from '../../../components/ui/Text';
import { TextField } from '../../../components/ui/TextField';
import { getErrorMessage } from '../../../messages/getErrorMessage';
import type { RouteOf } from '../../../navigation/routes';
import { spacing } from '../../../theme/tokens';
import { useServer } from '../useServer';
import { ConnectionFailure } from './ConnectionFailure';
import { CredentialFields } from './CredentialFields';
import { useServerForm } from './useServerForm';

export function ServerFormScreen(): ReactNode {
  const server = useServer(useRoute<RouteOf<'ServerForm'>>().params.serverId);
  const { draft, updateDraft, fieldErrors, submitDraft, isConnecting, errorCode } =
    useServerForm(server);
  const scrollRef = useRef<ScrollView>(null);
  const urlRef = useRef<TextInput>(null);
  const usernameRef = useRef<TextInput>(null);
  const submitLabel = server ? 'Save' : 'Connect';

  return (
    <Screen title={server ? 'Edit server' : 'Add server'}>
      <ScrollContent ref={scrollRef}>
        <Card style={styles.card}>
          <TextField
            label="Name"
            placeholder="Optional"
            value={draft.name}
            onChangeText={(name) => updateDraft({ name })}
            readOnly={isConnecting}
            maxLength={MAX_SERVER_NAME_LENGTH}
            autoCapitalize="words"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => urlRef.current?.focus()}
          />
          <TextField
            ref={urlRef}
            label="WebDAV address"
            placeholder="https://nas.local:5006/music"
            errorMessage={fieldErrors.url && getErrorMessage(fieldErrors.url)}
            value={draft.url}
            onChangeText={(url) => updateDraft({ url })}
            readOnly={isConnecting}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => usernameRef.current?.focus()}
          />
          <CredentialFields
            username={draft.username}
            password={draft.password ?? ''}
            // An emptied password field keeps the saved password, as its placeholder says.
            onChange={(changes) =>
              updateDraft(changes.password === '' ? { password: null } : changes)
            }
            onSubmit={submitDraft}
            isReadOnly={isConnecting}
            usernameRef={usernameRef}
            usernameError={fieldErrors.username && getErrorMessage(fieldErrors.username)}
            passwordPlaceholder={server && 'Unchanged'}
          />
        </Card>
        {errorCode && (
          <View onLayout={() => scrollRef.current?.scrollToEnd()}>
            <ConnectionFailure errorCode={errorCode} />
          </View>
        )}
        <Button
          label={isConnecting ? 'Testing the connection…' : submitLabel}
          variant="filled"
          size="large"
          isBusy={isConnecting}
          onPress={submitDraft}
        />
        {!errorCode && (
          <Text variant="secondary" color="textSecondary" isCentered>
            Your password is kept in this phone’s secure storage, and is sent only to this server.
          </Text>
        )}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
});
