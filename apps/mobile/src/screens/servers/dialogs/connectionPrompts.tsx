import type { CertificateQuestion, ConnectionPrompts } from '@linnet/core/sources';
import { requestConfirmation } from '../../../components/ui/requestConfirmation';
import { Fingerprint } from './Fingerprint';

function askAboutCertificate({
  host,
  fingerprint,
  previousTrust,
}: CertificateQuestion): Promise<boolean> {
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

function askAboutCleartextPassword(host: string): Promise<boolean> {
  return requestConfirmation({
    title: 'Send your password unencrypted?',
    message: `${host} uses http, so other devices on the network can read your password. Continue only on a network that you trust.`,
    confirmLabel: 'Continue',
  });
}

/** The prompts remember what was confirmed, so correcting a password does not repeat a question. */
export function createConnectionPrompts(): ConnectionPrompts {
  const confirmedKeys = new Set<string>();

  async function confirmOnce(key: string, askUser: () => Promise<boolean>): Promise<boolean> {
    if (!confirmedKeys.has(key) && (await askUser())) confirmedKeys.add(key);
    return confirmedKeys.has(key);
  }

  return {
    confirmCertificate: (question) =>
      confirmOnce(`${question.host} ${question.fingerprint}`, () => askAboutCertificate(question)),
    confirmCleartextPassword: (host) => confirmOnce(host, () => askAboutCleartextPassword(host)),
  };
}
