import { SOURCE_ROOT, type WebDavServer } from '@linnet/core/sources';
import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/ui/Button';
import { useServerCondition } from './serverCondition';
import { useServerRecovery } from './useServerRecovery';

interface ServerActionButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'style'> {
  server: WebDavServer;
}

/** Opens the server's files, or resolves the problem that prevents it. */
export function ServerActionButton({ server, ...buttonProps }: ServerActionButtonProps): ReactNode {
  const navigation = useNavigation();
  const { problem } = useServerCondition(server);
  const { recoverServer, isRecovering } = useServerRecovery(server);

  if (problem?.actionLabel)
    return (
      <Button
        {...buttonProps}
        label={problem.actionLabel}
        isBusy={isRecovering}
        onPress={recoverServer}
      />
    );
  return (
    <Button
      {...buttonProps}
      label="Browse files"
      icon={FolderOpen}
      isDisabled={problem !== null}
      onPress={() => navigation.navigate('RemoteBrowser', { serverId: server.id, ...SOURCE_ROOT })}
    />
  );
}
