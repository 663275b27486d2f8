import { changeTagEncoding } from '@linnet/core/scanner';
import type { LegacyTagEncoding } from '@linnet/core/text';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { LanguageRow } from '../../components/LanguageRow';
import { showToast } from '../../stores/toasts';
import { useCore } from '../../stores/useCore';
import { useSettings } from '../../stores/useSettings';

export function TagEncodingRow(): ReactNode {
  const core = useCore();
  const currentEncoding = useSettings((settings) => settings.legacyTagEncoding);
  const change = useMutation({
    mutationFn: (encoding: LegacyTagEncoding) => changeTagEncoding(core, encoding),
    onSuccess() {
      const hasServers = core.servers.store.getState().servers.length > 0;
      showToast(
        hasServers ? 'Songs updated. Server songs follow at their next rescan.' : 'Songs updated',
      );
    },
  });

  return (
    <LanguageRow
      title="Language of older files"
      encoding={currentEncoding}
      status={change.isPending ? 'Reading files again…' : undefined}
      onChange={change.mutate}
    />
  );
}
