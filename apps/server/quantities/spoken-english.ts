/** Rewrites `text` so that the synthesizer reads its quantities as a person would. */
export function toSpokenEnglish(text: string): string {
  return text.replace(/\d{7,}/g, (digits) => [...digits].join(" "));
}
