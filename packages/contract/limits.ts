/** Sample rate in Hz of the mono signed 16-bit PCM that `/stt` accepts. */
export const SAMPLE_RATE = 16_000;
export const MAX_UPLOAD_SECONDS = 30;
/** Audio that may await recognition, in the app's upload queue and on the server. */
export const MAX_BACKLOG_SECONDS = 60;

export const MAX_TEXT_LENGTH = 2_000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_LINES_PER_REQUEST = 500;
export const MAX_SUMMARY_ITEMS = 200;
export const MIN_SUMMARY_LINES = 3;

export const MONTHLY_ALLOWANCE_SECONDS = { free: 600, pro: 144_000 } as const;
export const QUOTA_WARNING_SECONDS = [120, 30] as const;
export const SESSION_WARNING_SECONDS = 7_080;
export const MAX_SESSION_SECONDS = 7_200;
export const TICK_INTERVAL_MS = 5_000;

export const INVITE_CODE_LENGTH = 8;
export const INVITE_BONUS_SECONDS = 3_600;
