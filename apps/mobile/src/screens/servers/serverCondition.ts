import type { ServerStatus, WebDavServer } from '@linnet/core/sources';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useStore } from 'zustand';
import { getErrorMessage } from '../../messages/getErrorMessage';
import { useCore } from '../../stores/useCore';
import type { Tone } from '../../theme/tones';

export interface ServerProblem {
  title: string;
  message: string;
  /** Null when only a network can help. */
  actionLabel: string | null;
}

/** How a server's status is presented. */
interface ServerCondition {
  label: string;
  icon: LucideIcon;
  tone: Tone;
  problem: ServerProblem | null;
}

const CONDITIONS: Record<ServerStatus | 'offline' | 'restored', ServerCondition> = {
  ok: { label: 'Connected', icon: Check, tone: 'accent', problem: null },
  offline: {
    label: 'Offline',
    icon: WifiOff,
    tone: 'neutral',
    problem: {
      title: 'You’re offline',
      message: 'Connect to a network to browse and stream. Downloaded songs still play.',
      actionLabel: null,
    },
  },
  unreachable: {
    label: 'Unreachable',
    icon: CloudOff,
    tone: 'neutral',
    problem: {
      title: 'No answer from the server',
      message: getErrorMessage('server_unreachable'),
      actionLabel: 'Retry',
    },
  },
  auth_failed: {
    label: 'Signed out',
    icon: KeyRound,
    tone: 'error',
    problem: {
      title: 'Sign in again',
      message:
        'The server no longer accepts your password. Linnet has stopped trying, so that your account isn’t locked.',
      actionLabel: 'Sign in',
    },
  },
  restored: {
    label: 'Signed out',
    icon: KeyRound,
    tone: 'neutral',
    problem: {
      title: 'Sign in to this server',
      message:
        'This server comes from a backup, which holds no passwords. Sign in to bring its music back.',
      actionLabel: 'Sign in',
    },
  },
  cert_changed: {
    label: 'Certificate changed',
    icon: ShieldAlert,
    tone: 'error',
    problem: {
      title: 'The certificate has changed',
      message: 'Streaming and downloads are stopped until you trust the server’s new certificate.',
      actionLabel: 'Review certificate',
    },
  },
};

/** Returns true for a server from a backup, until its first sign-in. */
export function isRestoredServer({ endpoints }: WebDavServer): boolean {
  return !endpoints.some(({ isVerified }) => isVerified);
}

export function useServerCondition(server: WebDavServer): ServerCondition {
  const isConnected = useStore(useCore().network, (network) => network.isConnected);
  if (!isConnected) return CONDITIONS.offline;
  return CONDITIONS[isRestoredServer(server) ? 'restored' : server.status];
}
