import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { spacing } from '../../../theme/tokens';
import { ConnectionResult } from './ConnectionResult';
import type { ServerFormState } from './useServerForm';

interface AddressCardProps {
  form: ServerFormState;
  /** The address's position in the order of preference. */
  index: number;
  /** Receives the offset of a failed test's result within the scrolling content. */
  onFailureShown: (offsetY: number) => void;
  /** The fields. */
  children: ReactNode;
}

/** Shows the fields of one address above its Test button and test result. */
export function AddressCard({
  form,
  index,
  onFailureShown,
  children,
}: AddressCardProps): ReactNode {
  const cardOffsetRef = useRef(0);
  const errorCode = form.getTestResult(index);

  return (
    <View onLayout={(event) => (cardOffsetRef.current = event.nativeEvent.layout.y)}>
      <Card style={styles.card}>
        {children}
        {errorCode !== undefined && (
          <View
            onLayout={(event) => {
              if (errorCode) onFailureShown(cardOffsetRef.current + event.nativeEvent.layout.y);
            }}
          >
            <ConnectionResult errorCode={errorCode} isFallback={index > 0} />
          </View>
        )}
        {form.urls.length > 1 && (
          <Button
            label="Test this address"
            accessibilityLabel={`Test address ${index + 1}`}
            icon={PlugZap}
            size="small"
            isBusy={form.testedIndex === index}
            isDisabled={
              form.urls[index]?.trim() === '' || (form.isBusy && form.testedIndex !== index)
            }
            onPress={() => form.testAddress(index)}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
});
