export const LOCALITY_COLUMNS = {
  town: [/^(city|town)$/],
  state: [/^state$/, /^region$/],
  postcode: [/^(post(al)?code|zip(code)?)$/],
};

/** A spreadsheet takes a ZIP code for a number, and writes 02116 as "2,116". */
export function toPostcode(cell: string): string {
  const digits = cell.replace(/[,. ](?=\d{3}$)/, '');
  return /^\d{3,5}/.exec(digits)?.[0].padStart(5, '0') ?? '';
}
