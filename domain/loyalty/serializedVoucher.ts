import type { Voucher } from './types';

/** A voucher as JSON carries it, with ISO 8601 instants. */
export type SerializedVoucher = Omit<Voucher, 'validFrom' | 'validTo'> & {
  validFrom: string;
  validTo: string;
};

export function serializeVoucher(voucher: Voucher): SerializedVoucher {
  return {
    ...voucher,
    validFrom: voucher.validFrom.toISOString(),
    validTo: voucher.validTo.toISOString(),
  };
}

export function deserializeVoucher(voucher: SerializedVoucher): Voucher {
  return { ...voucher, validFrom: new Date(voucher.validFrom), validTo: new Date(voucher.validTo) };
}
