import type {
  Language,
  Line,
  SaveSummaryRequest,
  Session,
  SessionDetail,
  Summary,
} from "@/packages/contract";

interface SummaryWrite {
  type: "summary";
  sessionId: string;
  lang: Language;
  request: SaveSummaryRequest;
  editedAt: string;
}

/** A change to one record. Every write is idempotent on the server. */
export type Write =
  | { type: "line"; sessionId: string; line: Line }
  /** `session` lists the record until the server does; it is null for a session without lines. */
  | { type: "end"; sessionId: string; session: Session | null }
  | SummaryWrite
  | { type: "delete"; sessionId: string };

function applySummaryWrite(
  summaries: Summary[],
  { sessionId, lang, request, editedAt }: SummaryWrite,
): Summary[] {
  const { isTranslation, ...content } = request;
  const otherSummaries = summaries
    .filter((summary) => summary.lang !== lang)
    .map((summary) => ({ ...summary, isOutdated: !isTranslation }));
  return [...otherSummaries, { ...content, sessionId, lang, editedAt, isOutdated: false }];
}

/** Returns `detail` as the server will hold it after `writes`, or null when they delete it. */
export function applyWritesToDetail(detail: SessionDetail, writes: readonly Write[]): SessionDetail | null {
  let { session, summaries } = detail;
  const writtenLines: Line[] = [];
  for (const write of writes) {
    if (write.sessionId !== session.id) continue;
    if (write.type === "delete") return null;
    if (write.type === "line") writtenLines.push(write.line);
    else if (write.type === "summary") summaries = applySummaryWrite(summaries, write);
    else if (session.status === "live") session = write.session ?? session;
  }
  return { session, summaries, lines: mergeLines(detail.lines, writtenLines) };
}

/** Upserts `writtenLines` by id and orders the result by `seq`. */
export function mergeLines(lines: Line[], writtenLines: Line[]): Line[] {
  if (writtenLines.length === 0) return lines;
  const linesById = new Map([...lines, ...writtenLines].map((line) => [line.id, line]));
  return [...linesById.values()].sort((first, second) => first.seq - second.seq);
}

/** Returns `sessions` as the server will list them after `writes`, newest first. */
export function applyWritesToList(sessions: readonly Session[], writes: readonly Write[]): Session[] {
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  for (const write of writes) {
    if (write.type === "delete") sessionsById.delete(write.sessionId);
    if (write.type === "end" && write.session && !sessionsById.get(write.sessionId)?.endedAt) {
      sessionsById.set(write.sessionId, write.session);
    }
  }
  return [...sessionsById.values()].sort(
    (first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt),
  );
}
