import { createHmac, subtle } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';

export const TOKEN_LIFETIME_SEC = 90 * 24 * 60 * 60;
const ALGORITHM = 'HS256';

/** A sign-in on one device: a row of auth_sessions. */
export type AuthSession = { id: string; userId: string };
export type TokenService = Awaited<ReturnType<typeof createTokenService>>;

export async function createTokenService(secret: string) {
  const signingKey = await subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  function signToken({ id, userId }: AuthSession): Promise<string> {
    return new SignJWT({ sid: id })
      .setProtectedHeader({ alg: ALGORITHM })
      .setSubject(userId)
      .setIssuedAt()
      .setExpirationTime(`${TOKEN_LIFETIME_SEC}s`)
      .sign(signingKey);
  }

  /** Returns null for a malformed, forged or expired token. Does not check revocation. */
  async function verifyToken(token: string): Promise<AuthSession | null> {
    try {
      const { payload } = await jwtVerify<{ sid: string; sub: string }>(token, signingKey, {
        algorithms: [ALGORITHM],
      });
      return { id: payload.sid, userId: payload.sub };
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  /** A keyed hash, so that a copy of the database does not reveal a guessable value. */
  function createDigest(...parts: string[]): string {
    return createHmac('sha256', secret).update(JSON.stringify(parts)).digest('base64url');
  }

  return { signToken, verifyToken, createDigest };
}
