import { LEGACY_ENCODINGS, type LegacyTagEncoding } from '@linnet/core/text';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { openOverlay } from '../stores/overlayStore';
import { ActionSheet } from './ui/ActionSheet';
import { CardRow } from './ui/CardRow';

const LANGUAGE_NAMES: Record<LegacyTagEncoding, string> = {
  'windows-1252': 'Automatic',
  latin1: 'Western European',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1255': 'Hebrew',
  gbk: 'Chinese (Simplified)',
  big5: 'Chinese (Traditional)',
  shift_jis: 'Japanese',
  'euc-kr': 'Korean',
};

interface LanguageRowProps {
  encoding: LegacyTagEncoding;
  onChange: (encoding: LegacyTagEncoding) => void;
  title?: string;
  /** Replaces the name of the language. */
  status?: string;
}

/** A `Card` row that chooses the language of text that is not Unicode. */
export function LanguageRow({
  encoding,
  onChange,
  title = 'Language of this file',
  status,
}: LanguageRowProps): ReactNode {
  function openLanguageSheet(): void {
    const actions = LEGACY_ENCODINGS.map((option) => ({
      label: LANGUAGE_NAMES[option],
      isSelected: option === encoding,
      onPress: () => onChange(option),
    }));
    openOverlay(
      <ActionSheet title={title} subtitle="Change this if text looks garbled" actions={actions} />,
    );
  }

  return (
    <CardRow
      icon={Languages}
      title={title}
      subtitle={status ?? LANGUAGE_NAMES[encoding]}
      onPress={openLanguageSheet}
    />
  );
}
