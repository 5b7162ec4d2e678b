import { sql } from "drizzle-orm";
import { check, index, integer, primaryKey, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

// A column whose name ends in `At` holds milliseconds since the Unix epoch.

const LANGUAGES = ["en", "zh"] as const;
const CASCADE = { onDelete: "cascade" } as const;

const usageColumns = {
  /** `YYYY-MM` of the period that `usedSeconds` belongs to. */
  month: text().notNull(),
  periodEndsAt: integer().notNull(),
  /** Seconds taken from the monthly allowance; spent bonus seconds are not included. */
  usedSeconds: integer().notNull().default(0),
};

/** A user or a guest device, with its usage in the most recent period. */
export const owners = sqliteTable(
  "owners",
  {
    id: text().primaryKey(),
    /** IANA time zone that determines the end of the next period. */
    timeZone: text().notNull(),
    ...usageColumns,
    /** The part of a guest's `usedSeconds` that has been moved to an account. */
    transferredSeconds: integer().notNull().default(0),
  },
  (table) => [check("used_seconds_nonnegative", sql`${table.usedSeconds} >= 0`)],
);

export const users = sqliteTable(
  "users",
  {
    id: text()
      .primaryKey()
      .references(() => owners.id, CASCADE),
    issuer: text().notNull(),
    subject: text().notNull(),
    createdAt: integer().notNull(),
    /** The plan is Pro until `proRenewsAt`. */
    proRenewsAt: integer(),
    proPeriod: text({ enum: ["monthly", "yearly", "none"] })
      .notNull()
      .default("none"),
    inviteCode: text().notNull(),
    /** Also true when a deleted account of the same identity redeemed a code. */
    hasRedeemedInvite: integer({ mode: "boolean" }).notNull().default(false),
    bonusSeconds: integer().notNull().default(0),
  },
  (table) => [
    uniqueIndex("users_identity").on(table.subject, table.issuer),
    uniqueIndex("users_invite_code").on(table.inviteCode),
    check("bonus_seconds_nonnegative", sql`${table.bonusSeconds} >= 0`),
  ],
);

/** What outlives an account, so that deleting it renews neither the allowance nor the invite bonus. */
export const deletedIdentities = sqliteTable("deleted_identities", {
  identityHash: text().primaryKey(),
  ...usageColumns,
  hasRedeemedInvite: integer({ mode: "boolean" }).notNull(),
});

export const tokens = sqliteTable(
  "tokens",
  {
    tokenHash: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => owners.id, CASCADE),
    expiresAt: integer().notNull(),
  },
  (table) => [index("tokens_owner").on(table.ownerId), index("tokens_expiry").on(table.expiresAt)],
);

/** Binds a store subscription to the first user who presented its receipt. */
export const subscriptions = sqliteTable(
  "subscriptions",
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (table) => [index("subscriptions_user").on(table.userId)],
);

export const inviteRedemptions = sqliteTable(
  "invite_redemptions",
  {
    inviteeId: text()
      .primaryKey()
      .references(() => users.id, CASCADE),
    inviterId: text().references(() => users.id, { onDelete: "set null" }),
    code: text().notNull(),
    redeemedAt: integer().notNull(),
  },
  (table) => [index("invite_redemptions_inviter").on(table.inviterId)],
);

export const sessions = sqliteTable(
  "sessions",
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => owners.id, CASCADE),
    /** Equal to `ownerId` for a user, and null for a guest. */
    userId: text(),
    startedAt: integer().notNull(),
    /** Null while the session is live. */
    endedAt: integer(),
    /** The limit that ended the session, if one did. */
    reachedLimit: text({ enum: ["quota_exhausted", "session_limit_reached"] }),
    /** Seconds charged to the owner so far. */
    durationSec: integer().notNull().default(0),
    title: text().notNull().default(""),
    status: text({ enum: ["live", "summarising", "ready", "summary_failed"] })
      .notNull()
      .default("live"),
    hasLines: integer({ mode: "boolean" }).notNull().default(false),
    /** Unpaused time up to `lastActivityAt`. */
    liveMs: integer().notNull().default(0),
    sampleCount: integer().notNull().default(0),
    isPaused: integer({ mode: "boolean" }).notNull().default(false),
    lastActivityAt: integer().notNull(),
  },
  (table) => [
    index("sessions_owner_start").on(table.ownerId, table.hasLines, table.startedAt, table.id),
    uniqueIndex("sessions_live_owner")
      .on(table.ownerId)
      .where(sql`ended_at is null`),
  ],
);

/** Ids of deleted sessions, which a replayed request cannot create again. */
export const sessionTombstones = sqliteTable(
  "session_tombstones",
  {
    id: text().primaryKey(),
    /** Null after the account is deleted. */
    ownerId: text().references(() => owners.id, { onDelete: "set null" }),
  },
  (table) => [index("session_tombstones_owner").on(table.ownerId)],
);

export const lines = sqliteTable(
  "lines",
  {
    id: text().notNull(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, CASCADE),
    seq: integer().notNull(),
    /** ISO 8601, exactly as the client sent it. */
    ts: text().notNull(),
    srcLang: text({ enum: LANGUAGES }).notNull(),
    srcText: text().notNull(),
    dstText: text().notNull(),
    kind: text({ enum: ["heard", "said", "relay"] }).notNull(),
    spoken: integer({ mode: "boolean" }).notNull(),
    /** Null when the client omitted the field. */
    needsReview: integer({ mode: "boolean" }),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.id] })],
);

export const summaries = sqliteTable(
  "summaries",
  {
    sessionId: text()
      .notNull()
      .references(() => sessions.id, CASCADE),
    lang: text({ enum: LANGUAGES }).notNull(),
    keyPoints: text({ mode: "json" }).$type<string[]>().notNull(),
    decisions: text({ mode: "json" }).$type<string[]>().notNull(),
    followUps: text({ mode: "json" }).$type<string[]>().notNull(),
    editedAt: integer(),
    isOutdated: integer({ mode: "boolean" }).notNull().default(false),
  },
  (table) => [primaryKey({ columns: [table.sessionId, table.lang] })],
);

export const summaryJobs = sqliteTable(
  "summary_jobs",
  {
    /** Never reused, so a step of a replaced or deleted job finds no row to update. */
    id: integer().primaryKey({ autoIncrement: true }),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, CASCADE),
    progress: text({ mode: "json" }),
    attemptCount: integer().notNull().default(0),
  },
  (table) => [uniqueIndex("summary_jobs_session").on(table.sessionId)],
);
