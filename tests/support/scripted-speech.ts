import type { Page } from "@playwright/test";
import { detectLanguage, sttQuerySchema, type Segment, type TranslateRequest } from "@/packages/contract";

export interface ScriptedLine {
  text: string;
  /** Without a translation, `/translate` fails. */
  translation?: string;
  isDraft?: boolean;
  needsReview?: boolean;
}

/**
 * Answers the page's `/stt` and `/translate` from `lines`, which the caller may change at any time.
 * For screen states that real speech would take minutes to reach, or cannot reach on demand.
 */
export async function scriptSpeech(page: Page, lines: ScriptedLine[]): Promise<void> {
  await page.route("**/stt?*", (route, request) => {
    const query = sttQuerySchema.parse(Object.fromEntries(new URL(request.url()).searchParams));
    const segments = lines
      .map(({ text, isDraft }, index): Segment => ({
        index,
        text,
        isFinal: query.flush || !isDraft,
        startMs: index * 5_000,
        endMs: index * 5_000 + 1_000,
      }))
      .slice(query.fromSegmentIndex);
    const nextSampleOffset = query.sampleOffset + (request.postDataBuffer()?.length ?? 0) / 2;
    return route.fulfill({ json: { text: "", segments, nextSampleOffset, isSpeechActive: false } });
  });
  await page.route("**/translate", (route, request) => {
    const { text } = request.postDataJSON() as TranslateRequest;
    const { translation, needsReview = false } = lines.findLast((line) => line.text.endsWith(text)) ?? {};
    return translation
      ? route.fulfill({ json: { text: translation, detectedLang: detectLanguage(text), needsReview } })
      : route.fulfill({
          status: 502,
          json: { error: { code: "engine_failed", message: "Scripted failure" } },
        });
  });
}

export function createNumberedLines(lineCount: number): ScriptedLine[] {
  return Array.from({ length: lineCount }, (_, index) =>
    index % 3 === 2
      ? { text: `我已经等了${index}天了。`, translation: `I have waited ${index} days.` }
      : {
          text: `Please come back in ${index} days for the results.`,
          translation: `请在${index}天后回来取结果。`,
        },
  );
}
