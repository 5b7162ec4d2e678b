CREATE TABLE `deleted_identities` (
	`identity_hash` text PRIMARY KEY NOT NULL,
	`month` text NOT NULL,
	`period_ends_at` integer NOT NULL,
	`used_seconds` integer DEFAULT 0 NOT NULL,
	`has_redeemed_invite` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `invite_redemptions` (
	`invitee_id` text PRIMARY KEY NOT NULL,
	`inviter_id` text,
	`code` text NOT NULL,
	`redeemed_at` integer NOT NULL,
	FOREIGN KEY (`invitee_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`inviter_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `invite_redemptions_inviter` ON `invite_redemptions` (`inviter_id`);--> statement-breakpoint
CREATE TABLE `lines` (
	`id` text NOT NULL,
	`session_id` text NOT NULL,
	`seq` integer NOT NULL,
	`ts` text NOT NULL,
	`src_lang` text NOT NULL,
	`src_text` text NOT NULL,
	`dst_text` text NOT NULL,
	`kind` text NOT NULL,
	`spoken` integer NOT NULL,
	`needs_review` integer,
	PRIMARY KEY(`session_id`, `id`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `owners` (
	`id` text PRIMARY KEY NOT NULL,
	`time_zone` text NOT NULL,
	`month` text NOT NULL,
	`period_ends_at` integer NOT NULL,
	`used_seconds` integer DEFAULT 0 NOT NULL,
	`transferred_seconds` integer DEFAULT 0 NOT NULL,
	CONSTRAINT "used_seconds_nonnegative" CHECK("owners"."used_seconds" >= 0)
);
--> statement-breakpoint
CREATE TABLE `session_tombstones` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text,
	FOREIGN KEY (`owner_id`) REFERENCES `owners`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `session_tombstones_owner` ON `session_tombstones` (`owner_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`user_id` text,
	`started_at` integer NOT NULL,
	`ended_at` integer,
	`reached_limit` text,
	`duration_sec` integer DEFAULT 0 NOT NULL,
	`title` text DEFAULT '' NOT NULL,
	`status` text DEFAULT 'live' NOT NULL,
	`has_lines` integer DEFAULT false NOT NULL,
	`live_ms` integer DEFAULT 0 NOT NULL,
	`sample_count` integer DEFAULT 0 NOT NULL,
	`is_paused` integer DEFAULT false NOT NULL,
	`last_activity_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `owners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `sessions_owner_start` ON `sessions` (`owner_id`,`has_lines`,`started_at`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_live_owner` ON `sessions` (`owner_id`) WHERE ended_at is null;--> statement-breakpoint
CREATE TABLE `subscriptions` (
	`id` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `subscriptions_user` ON `subscriptions` (`user_id`);--> statement-breakpoint
CREATE TABLE `summaries` (
	`session_id` text NOT NULL,
	`lang` text NOT NULL,
	`key_points` text NOT NULL,
	`decisions` text NOT NULL,
	`follow_ups` text NOT NULL,
	`edited_at` integer,
	`is_outdated` integer DEFAULT false NOT NULL,
	PRIMARY KEY(`session_id`, `lang`),
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `summary_jobs` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`session_id` text NOT NULL,
	`progress` text,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `summary_jobs_session` ON `summary_jobs` (`session_id`);--> statement-breakpoint
CREATE TABLE `tokens` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`owner_id` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`owner_id`) REFERENCES `owners`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `tokens_owner` ON `tokens` (`owner_id`);--> statement-breakpoint
CREATE INDEX `tokens_expiry` ON `tokens` (`expires_at`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`issuer` text NOT NULL,
	`subject` text NOT NULL,
	`created_at` integer NOT NULL,
	`pro_renews_at` integer,
	`pro_period` text DEFAULT 'none' NOT NULL,
	`invite_code` text NOT NULL,
	`has_redeemed_invite` integer DEFAULT false NOT NULL,
	`bonus_seconds` integer DEFAULT 0 NOT NULL,
	FOREIGN KEY (`id`) REFERENCES `owners`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "bonus_seconds_nonnegative" CHECK("users"."bonus_seconds" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_identity` ON `users` (`subject`,`issuer`);--> statement-breakpoint
CREATE UNIQUE INDEX `users_invite_code` ON `users` (`invite_code`);