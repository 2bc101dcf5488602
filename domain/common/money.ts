export const SEN_PER_RINGGIT = 100;

/** Formats the non-negative integer 12840 as "12,840". */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Formats 123450 as "RM1,234.50" and -500 as "−RM5.00". */
export function formatSen(amountSen: number): string {
  const absoluteSen = Math.abs(amountSen);
  const ringgit = formatInteger(Math.floor(absoluteSen / SEN_PER_RINGGIT));
  const sen = String(absoluteSen % SEN_PER_RINGGIT).padStart(2, '0');
  return `${amountSen < 0 ? '−' : ''}RM${ringgit}.${sen}`;
}

/** Like `formatSen`, without the decimals of a whole amount: "RM50". For denominations. */
export function formatSenCompact(amountSen: number): string {
  return formatSen(amountSen).replace(/\.00$/, '');
}
