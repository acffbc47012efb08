/** Going through capitals turns ı into i and ß into ss. İ leaves its dot behind as a mark. */
export const caseless = (text: string) =>
  text.toUpperCase().toLowerCase().replaceAll('i\u0307', 'i');

/** Without case, accents or apostrophes, whatever the device's language. */
export const plainSpelling = (text: string) =>
  caseless(text.normalize('NFKD').replace(/\p{Mark}|['’]/gu, ''));

/** Whether a name holds what a person typed into a search field. */
export function searchFor(typed: string) {
  const wanted = plainSpelling(typed.trim());
  return (name: string) => plainSpelling(name).includes(wanted);
}
