import { changeTagEncoding } from '@linnet/core/scanner';
import type { LegacyTagEncoding } from '@linnet/core/text';
import { useMutation } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { CardRow } from '../../components/ui/CardRow';
import { openOverlay } from '../../stores/overlayStore';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';

const TITLE = 'Language of older tags';

const LANGUAGE_NAMES = new Map<LegacyTagEncoding, string>([
  ['windows-1252', 'Western European'],
  ['windows-1251', 'Cyrillic'],
  ['gbk', 'Chinese (Simplified)'],
  ['big5', 'Chinese (Traditional)'],
  ['shift_jis', 'Japanese'],
  ['euc-kr', 'Korean'],
]);

export function TagEncodingRow(): ReactNode {
  const core = useCore();
  const currentEncoding = useSettings((settings) => settings.legacyTagEncoding);
  const change = useMutation({
    mutationFn: (encoding: LegacyTagEncoding) => changeTagEncoding(core, encoding),
    onSuccess() {
      const hasServers = core.servers.store.getState().servers.length > 0;
      showToast(
        hasServers ? 'Tags updated. Server songs follow at their next rescan.' : 'Tags updated',
      );
    },
  });

  function openLanguageSheet(): void {
    const actions = [...LANGUAGE_NAMES].map(([encoding, label]) => ({
      label,
      isSelected: encoding === currentEncoding,
      onPress: () => change.mutate(encoding),
    }));
    openOverlay(
      <ActionSheet
        title={TITLE}
        subtitle="Change this if song names look garbled"
        actions={actions}
      />,
    );
  }

  return (
    <CardRow
      icon={Languages}
      title={TITLE}
      subtitle={change.isPending ? 'Reading tags again…' : LANGUAGE_NAMES.get(currentEncoding)}
      onPress={openLanguageSheet}
    />
  );
}
