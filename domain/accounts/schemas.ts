import { object, string } from 'yup';

import { LANGUAGES } from '@/domain/common/language';

import { nameSchema } from './name';
import { SIGN_IN_CODE_LENGTH } from './signInCode';

export const MAX_PHONE_INPUT_LENGTH = 32;
export const MAX_REFERRAL_INPUT_LENGTH = 32;
const MAX_BIRTHDAY_LENGTH = 'YYYY-MM-DD'.length;
const MAX_AUTHORIZATION_CODE_LENGTH = 512;

const phoneSchema = string().defined().max(MAX_PHONE_INPUT_LENGTH);
const birthdaySchema = string().max(MAX_BIRTHDAY_LENGTH);
const languageSchema = string().oneOf(LANGUAGES);

export const requestCodeSchema = object({
  phone: phoneSchema,
  language: languageSchema,
}).noUnknown();

export const phoneVerificationSchema = object({
  phone: phoneSchema,
  code: string().required().length(SIGN_IN_CODE_LENGTH).matches(/^\d+$/),
}).noUnknown();

export const newProfileSchema = object({
  name: nameSchema,
  birthday: birthdaySchema,
  referralCode: string().max(MAX_REFERRAL_INPUT_LENGTH),
  language: languageSchema,
}).noUnknown();

export const setBirthdaySchema = object({ birthday: birthdaySchema.required() }).noUnknown();

export const requestDeletionSchema = object({
  appleAuthorizationCode: string().max(MAX_AUTHORIZATION_CODE_LENGTH),
}).noUnknown();
