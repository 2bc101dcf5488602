import { object, string, ValidationError } from 'yup';

import type { OfferText } from '@/domain/notifications/types';

const MAX_TITLE_LENGTH = 60;
const MAX_BODY_LENGTH = 240;

function createTextSchema(field: string, maxLength: number) {
  const message = `${field} must be a string of 1 to ${maxLength} characters`;
  return string()
    .strict()
    .typeError(message)
    .required(message)
    .matches(/\S/, message)
    .max(maxLength, message);
}

const campaignSchema = object({
  title: createTextSchema('title', MAX_TITLE_LENGTH),
  body: createTextSchema('body', MAX_BODY_LENGTH),
  titleMs: createTextSchema('titleMs', MAX_TITLE_LENGTH).optional(),
  bodyMs: createTextSchema('bodyMs', MAX_BODY_LENGTH).optional(),
}).test(
  'completeTranslation',
  'titleMs and bodyMs must both be present or both be absent',
  ({ titleMs, bodyMs }) => (titleMs === undefined) === (bodyMs === undefined),
);

/** Returns the offer in each language, or what the operator must correct. */
export function parseCampaignText(fields: object): { text: OfferText } | { problem: string } {
  try {
    const { title, body, titleMs, bodyMs } = campaignSchema.validateSync(fields, {
      abortEarly: false,
    });
    const en = { title: title.trim(), body: body.trim() };
    const ms = titleMs && bodyMs ? { title: titleMs.trim(), body: bodyMs.trim() } : undefined;
    return { text: { en, ms } };
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    return { problem: [...new Set(error.errors)].join('; ') };
  }
}
