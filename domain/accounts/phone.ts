import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

export const COUNTRY_CALLING_CODE = '+60';

// A number copied from a contact card arrives wrapped in invisible text direction marks.
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

/** Returns the E.164 form of a Malaysian mobile number, or null for any other input. */
export function parseMobileNumber(input: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(input.replace(DIRECTION_MARKS, '').trim(), {
    defaultCountry: 'MY',
    extract: false,
  });
  const isMalaysianMobile = phoneNumber?.country === 'MY' && phoneNumber.getType() === 'MOBILE';
  return isMalaysianMobile && !phoneNumber.ext ? phoneNumber.number : null;
}

/** Formats "+60123456789" as "+60 12-345 6789". */
export function formatMobileNumber(phone: string): string {
  return phone.replace(/^\+60(\d{2})(\d{3,4})(\d{4})$/, '+60 $1-$2 $3');
}

/** Formats "+60123456789" as "12-345 6789", for a field whose prefix shows the calling code. */
export function formatNationalNumber(phone: string): string {
  return formatMobileNumber(phone).replace(COUNTRY_CALLING_CODE, '').trim();
}
