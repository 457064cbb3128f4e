import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Crypto } from '../services/crypto';

export function createCrypto(): Crypto {
  return {
    createUuid: randomUUID,
    hashSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  };
}
