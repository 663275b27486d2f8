import type { ErrorCode } from '@linnet/core/errors';
import { MAX_STATION_NAME_LENGTH, type Station, type StationKind } from '@linnet/core/radio';
import { getDisplayHost } from '@linnet/core/text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { StationArtwork } from '../../components/items/StationArtwork';
import { Badge } from '../../components/ui/Badge';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Notice } from '../../components/ui/Notice';
import { ScrollContent } from '../../components/ui/ScrollContent';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { sizes, spacing } from '../../theme/tokens';
import { useStationForm } from './useStationForm';

const URL_ERROR_CODES: ErrorCode[] = ['station_url_invalid', 'station_already_added'];
/** A station that is off the air can answer in any of these ways. */
const PROBE_ERROR_CODES: ErrorCode[] = [
  'station_unreachable',
  'station_address_not_found',
  'station_not_audio',
  'station_playlist_empty',
];

interface StationSummaryProps {
  name: string;
  url: string;
  kind: StationKind;
}

/** Shows the station as its row will look. */
function StationSummary({ name, url, kind }: StationSummaryProps): ReactNode {
  const host = getDisplayHost(url);
  const title = name.trim() || host || 'New station';
  return (
    <View style={styles.summary}>
      <StationArtwork name={title} size={sizes.rowArtwork} />
      <View style={styles.labels}>
        <Text variant="title" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="secondary" color="textSecondary" numberOfLines={1}>
          {host || 'Internet radio'}
        </Text>
      </View>
      {kind !== 'unknown' && <Badge label={kind.toUpperCase()} tone="accent" />}
    </View>
  );
}

interface StationFormProps {
  /** Null for a new station. */
  station: Station | null;
}

export function StationForm({ station }: StationFormProps): ReactNode {
  const { input, updateInput, saveStation, isSaving, errorCode } = useStationForm(station);
  const urlInputRef = useRef<TextInput>(null);
  const isUrlError = errorCode !== null && URL_ERROR_CODES.includes(errorCode);

  return (
    <ScrollContent>
      <Card style={styles.card}>
        <StationSummary {...input} kind={station?.url === input.url ? station.kind : 'unknown'} />
        <TextField
          label="Name"
          placeholder="Optional"
          value={input.name}
          onChangeText={(name) => updateInput({ name })}
          readOnly={isSaving}
          maxLength={MAX_STATION_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => urlInputRef.current?.focus()}
        />
        <TextField
          ref={urlInputRef}
          label="Stream address"
          placeholder="https://example.com/live"
          hint={
            errorCode
              ? undefined
              : 'A link to an MP3, AAC or HLS stream, or to the station’s M3U or PLS file.'
          }
          errorMessage={isUrlError ? getErrorMessage(errorCode) : null}
          value={input.url}
          onChangeText={(url) => updateInput({ url })}
          readOnly={isSaving}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => saveStation({ skipsProbe: false })}
        />
        {errorCode && !isUrlError && (
          <Notice icon={CircleAlert} tone="error" message={getErrorMessage(errorCode)} />
        )}
      </Card>
      <View style={styles.buttons}>
        <Button
          label={isSaving ? 'Checking the stream…' : 'Save station'}
          variant="filled"
          size="large"
          isBusy={isSaving}
          onPress={() => saveStation({ skipsProbe: false })}
        />
        {errorCode && PROBE_ERROR_CODES.includes(errorCode) && (
          <Button
            label="Save without checking"
            variant="text"
            onPress={() => saveStation({ skipsProbe: true })}
          />
        )}
      </View>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  labels: { flex: 1 },
  buttons: { gap: spacing.xs },
});
