export const SEN_PER_RINGGIT = 100;

/** Formats 123450 as "RM1,234.50" and -500 as "−RM5.00". */
export function formatSen(amountSen: number): string {
  const absoluteSen = Math.abs(amountSen);
  const ringgit = String(Math.floor(absoluteSen / SEN_PER_RINGGIT));
  const sen = String(absoluteSen % SEN_PER_RINGGIT).padStart(2, '0');
  return `${amountSen < 0 ? '−' : ''}RM${ringgit.replace(/\B(?=(\d{3})+$)/g, ',')}.${sen}`;
}

/** Like `formatSen`, without the decimals of a whole amount: "RM50". For denominations. */
export function formatSenCompact(amountSen: number): string {
  return formatSen(amountSen).replace(/\.00$/, '');
}
