import type { LiveContext } from "./context";

/** Speaks the caption's final English, and resolves to whether all of it was played. */
export async function speakCaption(
  { captions, speechPlayer, finalTranslator }: LiveContext,
  id: string,
): Promise<boolean> {
  const caption = captions.getCaption(id);
  if (!caption) return false;
  const isOriginalEnglish = caption.srcLang === "en";
  if (isOriginalEnglish ? caption.state === "draft" : caption.state !== "final") return false;

  const isPlayed = await speechPlayer.speakText({
    id,
    text: isOriginalEnglish ? caption.srcText : caption.dstText,
  });
  if (caption.spoken) return isPlayed;
  captions.updateCaption(id, { spoken: isPlayed, isAwaitingTap: !isPlayed && caption.kind === "relay" });
  if (isPlayed) void finalTranslator.waitUntilSaved().then(() => captions.saveCaption(id));
  return isPlayed;
}
