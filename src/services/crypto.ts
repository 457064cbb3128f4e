export interface Crypto {
  /** Returns a version 4 UUID from a cryptographically secure generator. */
  createUuid(): string;
  /** Returns the SHA-256 digest of `text` as lowercase hexadecimal. */
  hashSha256(text: string): Promise<string>;
}
