import type { CertificatePrompt, ConnectionPrompts } from '@linnet/core/sources';
import { requestConfirmation } from '../../../components/ui/requestConfirmation';
import { formatServerAddress } from '../serverLabels';
import { Fingerprint } from './Fingerprint';

function confirmCertificate({
  host,
  fingerprint,
  previousTrust,
}: CertificatePrompt): Promise<boolean> {
  if (!previousTrust) {
    return requestConfirmation({
      title: 'Trust this server?',
      message: `${host} uses a certificate that your phone can’t verify, as most home servers do. Trust it if this fingerprint matches the one on your server.`,
      confirmLabel: 'Trust',
      children: <Fingerprint label="SHA-256 fingerprint" fingerprint={fingerprint} />,
    });
  }
  return requestConfirmation({
    title: 'Certificate changed',
    message: `If you didn’t renew the certificate of ${host}, another device may be posing as your server.`,
    confirmLabel: 'Trust',
    isDestructive: true,
    children: (
      <>
        <Fingerprint label="New SHA-256 fingerprint" fingerprint={fingerprint} />
        <Fingerprint
          label="Previously trusted"
          fingerprint={previousTrust.pinnedFingerprint}
          isSuperseded
        />
      </>
    ),
  });
}

function confirmCleartextPassword(host: string): Promise<boolean> {
  return requestConfirmation({
    title: 'Send your password unencrypted?',
    message: `${host} uses http, so other devices on the network can read your password. Continue only on a network that you trust.`,
    confirmLabel: 'Continue',
  });
}

function confirmSavedPassword(host: string): Promise<boolean> {
  return requestConfirmation({
    title: 'Use your saved password?',
    message: `Linnet will send this server’s password to ${host}. Continue only if that is your server.`,
    confirmLabel: 'Continue',
  });
}

function confirmMissingFiles(baseUrl: string): Promise<boolean> {
  return requestConfirmation({
    title: 'Your songs aren’t there',
    message: `${formatServerAddress({ baseUrl })} leads to another folder than the one your library was scanned from. Its songs won’t play from this address until you scan it.`,
    confirmLabel: 'Use anyway',
    isDestructive: true,
  });
}

/** The prompts remember what was confirmed, so correcting a password does not repeat one. */
export function createConnectionPrompts(): ConnectionPrompts {
  const confirmedKeys = new Set<string>();

  async function confirmOnce(key: string, askUser: () => Promise<boolean>): Promise<boolean> {
    if (!confirmedKeys.has(key) && (await askUser())) confirmedKeys.add(key);
    return confirmedKeys.has(key);
  }

  return {
    confirmCertificate: (prompt) =>
      confirmOnce(`${prompt.host} ${prompt.fingerprint}`, () => confirmCertificate(prompt)),
    confirmCleartextPassword: (host) =>
      confirmOnce(`cleartext ${host}`, () => confirmCleartextPassword(host)),
    confirmSavedPassword: (host) =>
      confirmOnce(`password ${host}`, () => confirmSavedPassword(host)),
    confirmMissingFiles: (baseUrl) =>
      confirmOnce(`files ${baseUrl}`, () => confirmMissingFiles(baseUrl)),
  };
}
