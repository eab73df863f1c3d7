import { z } from 'zod';

import { i18n } from '@/i18n';
import type { StoredImage } from '@/network/generated';

export const MAX_POST_LENGTH = 2000;
export const MAX_POST_IMAGE_COUNT = 6;
export const MAX_SEARCH_LENGTH = 100;
const MAX_COMMENT_LENGTH = 500;
const MAX_REASON_LENGTH = 200;

export const REPORT_REASONS = ['spam', 'abuse', 'inappropriate', 'privacy', 'other'] as const;

export const createPostSchema = ({ requiresDog }: { requiresDog: boolean }) =>
  z
    .object({
      board: z.enum(['community', 'friends']),
      dogId: z.string().nullable(),
      body: z.string().trim().max(MAX_POST_LENGTH),
      images: z.array(z.custom<StoredImage>()),
    })
    .refine(({ body, images }) => body !== '' || images.length > 0, {
      path: ['body'],
      error: () => i18n.t('community:errors.post_empty'),
    })
    .refine(({ dogId }) => !requiresDog || dogId !== null, {
      path: ['dogId'],
      error: () => i18n.t('community:errors.post_dog_required'),
    })
    .transform(({ images, ...post }) => ({ ...post, imageKeys: images.map(({ key }) => key) }));

export const commentFormSchema = z.object({
  body: z.string().trim().min(1).max(MAX_COMMENT_LENGTH),
});

/** Yields the reason's code or, for `other`, the reporter's own words. */
export const reportSchema = z
  .discriminatedUnion(
    'reason',
    [
      z.object({ reason: z.enum(REPORT_REASONS).exclude(['other']) }),
      z.object({
        reason: z.literal('other'),
        details: z.string().trim().min(1).max(MAX_REASON_LENGTH),
      }),
    ],
    { error: () => i18n.t('community:report.reasonRequired') },
  )
  .transform((report) => (report.reason === 'other' ? report.details : report.reason));
