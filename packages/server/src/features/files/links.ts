import { jwtVerify, SignJWT } from 'jose';

import { downloadFile } from '@home-equipment/data/api/files';
import type { FileVariant } from '@home-equipment/data/entities/document';
import { Refusal } from '@home-equipment/data/refusal';

import type { Services } from '../../services';

const LIFE_SECONDS = 15 * 60;

export type FileGrant = {
  userId: string;
  documentId: string;
  variant: FileVariant;
};

export async function signLink(
  { installation, now }: Services,
  grant: FileGrant,
): Promise<string> {
  const signature = await new SignJWT(grant)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(Math.floor(now().getTime() / 1000) + LIFE_SECONDS)
    .sign(Buffer.from(installation.signingKey));
  return `${downloadFile.path}?signature=${signature}`;
}

export async function readLink(
  { installation, now }: Services,
  signature: string,
): Promise<FileGrant> {
  try {
    const options = { algorithms: ['HS256'], currentDate: now() };
    return (
      await jwtVerify<FileGrant>(
        signature,
        Buffer.from(installation.signingKey),
        options,
      )
    ).payload;
  } catch {
    throw new Refusal(
      403,
      'link_invalid',
      'That download link has expired or is not valid.',
    );
  }
}
