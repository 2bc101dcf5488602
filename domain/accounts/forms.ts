import { array, object, string, type InferType } from 'yup';

import { nameSchema } from './name';
import { parseMobileNumber } from './phone';

/** Casts the typed number to E.164. */
export const phoneFormSchema = object({
  phone: string()
    .transform((input: string) => parseMobileNumber(input) ?? '')
    .required(),
});

export const signUpFormSchema = object({
  name: nameSchema,
  birthday: string().defined(),
  referralCode: string().defined(),
});

export const detailsFormSchema = object({
  name: nameSchema,
  birthday: string().defined(),
  dietaryPrefs: array(string().required()).required(),
});

/** `birthday` is empty when the member has none. */
export type DetailsForm = InferType<typeof detailsFormSchema>;
