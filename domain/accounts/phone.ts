import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';

/** Returns the E.164 form of a Malaysian mobile number, or null for any other input. */
export function parseMobileNumber(input: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(input.trim(), {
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
