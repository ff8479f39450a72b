import { letterheadOf } from '@nameplate/common/printouts/document';
import qrcode from 'qrcode';
import { renderPoster } from '../printing/pdf.js';
import { findStorefront } from './storefront.js';

export const ratingUrl = ({ publicUrl }, token) =>
  `${publicUrl}/public/rating/${token}`;

const repairUrl = ({ publicUrl }, storeId) =>
  `${publicUrl}/public/repair/${storeId}`;

export async function readRepairLink(context, storeId) {
  const url = repairUrl(context, storeId);
  return { url, qrCode: await qrcode.toDataURL(url, { margin: 2, scale: 12 }) };
}

export async function printRepairPoster(context, storeId) {
  const { company, store } = await findStorefront(context, storeId);
  return renderPoster({
    title: 'Need a repair?',
    message:
      'Scan this with your phone and tell us what is wrong. We will call you to arrange a visit.',
    url: repairUrl(context, storeId),
    letterhead: letterheadOf(company, store),
  });
}
