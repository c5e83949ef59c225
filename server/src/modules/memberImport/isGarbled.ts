/** A replacement character, or the `?` that Excel saves for a letter outside its code page. */
const LOST_LETTER = /[\uFFFD?]/u;

/** UTF-8 that was once read as Windows-1252, such as `Ã©` for `é`. */
const MISREAD_UTF8 = /[Â-ÅÈÐÑØÙà-é][\u0080-\u00BF€‚„…†‡ˆ‰‹•˜™›]/u;

/** How text in another code page looks when it is read as Windows-1252. */
const MISREAD_CODE_PAGE = [
  // A character that Western European names do not use: `£ukasz`, `Ayþe`.
  /[^\p{ASCII}À-ÏÑ-ÖØ-Üß-ïñ-öø-üÿŠš’–]/u,
  // A word in another script: `Èâàí`.
  /\P{ASCII}{3}|(?<!\p{L})\P{ASCII}{2}(?!\p{L})/u,
  // Polish `ń` and Czech `ř`: `Kamiñska`, `Dvoøák`.
  /ñ(?![aeiouáéíóú])|ø[áí]/u,
];

/** Whether `text` evidently differs from what the author of the file typed. */
export function isGarbled(text: string, isLegacyEncoding: boolean): boolean {
  const patterns = [LOST_LETTER, MISREAD_UTF8, ...(isLegacyEncoding ? MISREAD_CODE_PAGE : [])];
  return patterns.some((pattern) => pattern.test(text));
}
