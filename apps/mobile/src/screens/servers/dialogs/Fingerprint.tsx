import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { createThemedStyles } from '../../../theme/ThemeContext';
import { radius, spacing } from '../../../theme/tokens';

/** A row of eight bytes fits the narrowest dialog up to this text size. */
const MAX_FONT_SCALE = 1.1;

/** Returns four rows of eight bytes, in the notation of browsers and NAS control panels. */
function formatFingerprint(fingerprint: string): string {
  const rows = fingerprint.toUpperCase().match(/.{1,16}/g) ?? [];
  return rows.map((row) => row.replace(/..(?!$)/g, '$& ')).join('\n');
}

interface FingerprintProps {
  label: string;
  /** Null for a certificate that the system trusted, whose fingerprint is not recorded. */
  fingerprint: string | null;
  isSuperseded?: boolean;
}

export function Fingerprint({ label, fingerprint, isSuperseded }: FingerprintProps): ReactNode {
  const styles = useStyles();
  const color = isSuperseded ? 'textSecondary' : 'textPrimary';
  return (
    <View role="group" aria-label={label} style={[styles.block, isSuperseded && styles.superseded]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {fingerprint === null ? (
        <Text variant="secondary" color={color} isCentered>
          A certificate that your phone verified itself
        </Text>
      ) : (
        <Text
          selectable
          variant="secondary"
          color={color}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.digits}
        >
          {formatFingerprint(fingerprint)}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  block: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.controlBackground,
  },
  superseded: { backgroundColor: palette.surface },
  digits: { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) },
}));
