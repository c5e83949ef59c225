/** A replacement character, or the `?` that Excel saves for a letter outside its code page. */
const LOST_LETTER = /[\uFFFD?]/u;

/** UTF-8 that was once read as Windows-1252, such as `Ã©` for `é`. */
const MISREAD_UTF8 = /[Â-ÅÈÐÑØÙà-é][\u0080-\u00BF€‚„…†‡ˆ‰‹•˜™›]/u;

/**
 * A Windows file does not name its code page, and one byte is `ñ` in Windows-1252 and `ń` in
 * Windows-1250. The listed characters are the same in those two and in Windows-1254.
 */
const CODE_PAGE_DEPENDENT_CHARACTER = /[^\p{ASCII}áéíóúäöüßÁÉÍÓÚÄÖÜ’]/u;

/** A word in another script, such as Cyrillic, reads as a run of accented letters. */
const NON_ASCII_RUN = /\P{ASCII}{2}/u;

/** Whether `text` can differ from what the author of the file typed. */
export function isGarbled(text: string, isLegacyEncoding: boolean): boolean {
  if (LOST_LETTER.test(text) || MISREAD_UTF8.test(text)) return true;
  return isLegacyEncoding && (CODE_PAGE_DEPENDENT_CHARACTER.test(text) || NON_ASCII_RUN.test(text));
}
