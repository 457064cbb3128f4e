import type { Services } from '../../services/services';

type PasscodeServices = Pick<Services, 'crypto' | 'passcodeStore'>;

type VerificationResult = 'match' | 'mismatch' | 'unreadable';

const HASH_VERSION = 'v1';

async function hashPasscode(
  { crypto }: PasscodeServices,
  passcode: string,
  salt: string,
): Promise<string> {
  return [HASH_VERSION, salt, await crypto.hashSha256(`${salt}:${passcode}`)].join(':');
}

export async function storePasscode(services: PasscodeServices, passcode: string): Promise<void> {
  const hash = await hashPasscode(services, passcode, services.crypto.createUuid());
  await services.passcodeStore.writeHash(hash);
}

/** Never rejects. */
export async function verifyPasscode(
  services: PasscodeServices,
  passcode: string,
): Promise<VerificationResult> {
  try {
    const storedHash = await services.passcodeStore.readHash();
    const salt = storedHash?.split(':')[1];
    if (salt === undefined) return 'unreadable';
    return (await hashPasscode(services, passcode, salt)) === storedHash ? 'match' : 'mismatch';
  } catch {
    return 'unreadable';
  }
}
