import type { ErrorCode } from '@linnet/core/errors';
import type { DeviceInfo } from '@linnet/core/platform';
import { CONNECTION_STEPS, getFailedStep, type ConnectionStep } from '@linnet/core/sources';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/ui/IconTile';
import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { getErrorMessage } from '../../../messages/getErrorMessage';
import { useCore } from '../../../stores/useCore';
import { spacing } from '../../../theme/tokens';
import { TONE_COLORS } from '../../../theme/tones';

const STEP_LABELS: Record<ConnectionStep, string> = {
  connection: 'Server',
  security: 'Security',
  signIn: 'Sign-in',
  listing: 'Folder',
};

const OUTCOMES = {
  passed: { icon: Check, tone: 'accent' },
  failed: { icon: X, tone: 'error' },
  skipped: { icon: Minus, tone: 'neutral' },
} as const;

/** During setup these failures usually mean a mistake in the form, so they say what to check. */
const SETUP_MESSAGES: Partial<Record<ErrorCode, string>> = {
  server_unreachable:
    'Nothing answered at this address. Check the port, whether it uses https or http, and that you’re on the server’s network.',
  listing_invalid:
    'This address is not a WebDAV folder. WebDAV often has its own port or path, such as :5006 on Synology or /remote.php/webdav on Nextcloud.',
};

function getOutcome(stepIndex: number, failedStep: ConnectionStep): keyof typeof OUTCOMES {
  const failedIndex = CONNECTION_STEPS.indexOf(failedStep);
  if (stepIndex === failedIndex) return 'failed';
  return stepIndex < failedIndex ? 'passed' : 'skipped';
}

function getUnreachableHint(
  isFallback: boolean,
  operatingSystem: DeviceInfo['operatingSystem'],
): string | null {
  if (isFallback)
    return 'Some routers can’t reach an away address from inside your home. Turn off Wi-Fi to test and save it.';
  return operatingSystem === 'ios'
    ? 'For a server at home, Local Network must be turned on for Linnet in the Settings app.'
    : null;
}

interface ConnectionResultProps {
  /** Null when the test passed. */
  errorCode: ErrorCode | null;
  isFallback: boolean;
}

/** Shows how far the connection test got, and why it stopped. */
export function ConnectionResult({ errorCode, isFallback }: ConnectionResultProps): ReactNode {
  const { operatingSystem } = useCore().services.deviceInfo;
  if (errorCode === null)
    return <Notice icon={CircleCheck} tone="accent" message="This address works." />;
  const failedStep = getFailedStep(errorCode);
  if (failedStep === null) return null;
  const hint =
    errorCode === 'server_unreachable' && getUnreachableHint(isFallback, operatingSystem);

  return (
    <View role="group" aria-label="Connection test" style={styles.result}>
      <View style={styles.steps}>
        {CONNECTION_STEPS.map((step, index) => {
          const outcome = getOutcome(index, failedStep);
          const { icon, tone } = OUTCOMES[outcome];
          return (
            <View
              key={step}
              accessible
              role="img"
              aria-label={`${STEP_LABELS[step]} ${outcome}`}
              style={styles.step}
            >
              <IconTile icon={icon} tone={tone} isRound />
              <Text variant="label" color={TONE_COLORS[tone].content} numberOfLines={1}>
                {STEP_LABELS[step]}
              </Text>
            </View>
          );
        })}
      </View>
      <Notice
        icon={CircleAlert}
        tone="error"
        message={SETUP_MESSAGES[errorCode] ?? getErrorMessage(errorCode)}
      />
      {hint && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
  steps: { flexDirection: 'row' },
  step: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
