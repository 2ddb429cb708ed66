import sharp from 'sharp';
import { addUpdatedAt } from '../../functions/src/shared/records';
import { createMediaPath } from '../../src/domain/media';
import { adminFirestore } from '../adminFirestore';
import { uploadFakeMedia } from '../fakes/createFakeMediaStore';
import { WORKGROUPS } from './accounts';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="360" height="240" viewBox="0 0 120 80">
  <path d="M62 4Q92 30 96 56H62z" fill="#0B2A4A"/>
  <path d="M56 16Q44 40 26 56h30z" fill="#B8893B"/>
  <path d="M14 62h92Q98 76 84 76H34Q22 74 14 62z" fill="#0B2A4A"/>
</svg>`;

/** Gives the brokerage a letterhead logo. The other workgroups print their name instead. */
export async function seedLogo(): Promise<void> {
  const { id } = WORKGROUPS.brokerage;
  const image = await sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
  const path = createMediaPath(id, 'logo', 'seedIllustration0000', 'png');
  const logoUrl = await uploadFakeMedia(path, image.toString('base64'));
  await adminFirestore.doc(`workgroups/${id}`).update(addUpdatedAt({ logoUrl }));
}
