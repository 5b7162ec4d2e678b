import { splitSentences } from "@/packages/contract";
import { ApiError } from "../http/api-error";
import { toSpokenEnglish } from "../quantities/spoken-english";

/** The voices read Greek letters by name, as in "β-blocker". */
const UNREADABLE_LETTER = /(?![\p{Script=Latin}\p{Script=Greek}\p{Script=Common}])\p{Letter}/u;
const DECORATION = /[\p{Extended_Pictographic}\p{Emoji_Presentation}\p{Variation_Selector}\p{Cc}]/gu;

/** Returns the sentences to synthesize. Text in another script is refused: skipping it could drop a negation. */
export function toSpeakableSentences(text: string): string[] {
  if (UNREADABLE_LETTER.test(text)) {
    throw new ApiError(
      "invalid_request",
      "text: must be English; the voices cannot read Han or other non-Latin scripts",
    );
  }
  const sentences = splitSentences(text.replace(/\p{Cf}/gu, ""))
    .map((sentence) =>
      toSpokenEnglish(sentence).normalize("NFKC").replace(DECORATION, " ").replace(/\s+/g, " ").trim(),
    )
    .filter((sentence) => /[\p{Letter}\p{Number}]/u.test(sentence));
  if (sentences.length === 0) throw new ApiError("invalid_request", "text: must contain a word or a number");
  return sentences;
}
