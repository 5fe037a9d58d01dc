// Things to send to a server, each different from any other.
import { randomBytes, randomUUID } from 'node:crypto';

import sharp from 'sharp';

/** A PNG of noise, which takes three bytes a pixel. */
export const newPhoto = edge =>
  sharp(randomBytes(edge * edge * 3), {
    raw: { width: edge, height: edge, channels: 3 },
  })
    .png()
    .toBuffer();

/** The route and body that upload a document's file. */
export function uploadOf(propertyId, documentId, file) {
  const form = new FormData();
  form.append('file', new Blob([file]), 'file');
  return [`/api/files?propertyId=${propertyId}&documentId=${documentId}`, form];
}

export const newAssetEdits = (propertyId, length, notes = () => '') =>
  Array.from({ length }, () => ({
    id: randomUUID(),
    type: 'asset',
    action: 'create',
    recordId: randomUUID(),
    updatedAt: new Date().toISOString(),
    fields: {
      propertyId,
      module: 'other',
      brand: 'Acme',
      model: 'AB-100',
      notes: notes(),
    },
  }));
