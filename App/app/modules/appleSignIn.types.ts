export interface AppleCredential {
  /** Apple's signed token. Its `nonce` claim is the SHA-256 of `nonce`, in hex. */
  identityToken: string;
  nonce: string;
  /** The server trades it for what revokes this sign-in when the account is deleted. */
  authorizationCode: string | null;
  /** Apple gives the name on the first sign-in only. */
  name: string | null;
}
