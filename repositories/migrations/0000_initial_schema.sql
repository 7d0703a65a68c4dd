CREATE TABLE `focus_sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text,
	`phase` text NOT NULL,
	`planned_seconds` integer NOT NULL,
	`started_at` text NOT NULL,
	`paused_total_seconds` integer NOT NULL,
	`ended_at` text,
	`outcome` text NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "focus_sessions_phase" CHECK("focus_sessions"."phase" in ('focus', 'short_break', 'long_break')),
	CONSTRAINT "focus_sessions_outcome" CHECK("focus_sessions"."outcome" in ('completed', 'skipped', 'reset')),
	CONSTRAINT "focus_sessions_planned_seconds" CHECK("focus_sessions"."planned_seconds" >= 0),
	CONSTRAINT "focus_sessions_paused_seconds" CHECK("focus_sessions"."paused_total_seconds" >= 0)
);
--> statement-breakpoint
CREATE INDEX `focus_sessions_by_task` ON `focus_sessions` (`task_id`,`started_at`);--> statement-breakpoint
CREATE INDEX `focus_sessions_by_start` ON `focus_sessions` (`started_at`);--> statement-breakpoint
CREATE TABLE `timer_state` (
	`id` integer PRIMARY KEY NOT NULL,
	`mode` text NOT NULL,
	`phase` text NOT NULL,
	`status` text NOT NULL,
	`cycle_index` integer NOT NULL,
	`task_id` text,
	`session_id` text,
	`planned_seconds` integer,
	`started_at` text,
	`phase_ends_at` text,
	`paused_total_seconds` integer NOT NULL,
	`remaining_seconds_when_paused` integer,
	`notification_id` text,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "timer_state_singleton" CHECK("timer_state"."id" = 1),
	CONSTRAINT "timer_state_mode" CHECK("timer_state"."mode" in ('countdown', 'stopwatch')),
	CONSTRAINT "timer_state_phase" CHECK("timer_state"."phase" in ('focus', 'short_break', 'long_break')),
	CONSTRAINT "timer_state_status" CHECK("timer_state"."status" in ('idle', 'running', 'paused')),
	CONSTRAINT "timer_state_session" CHECK("timer_state"."status" = 'idle' or ("timer_state"."session_id" is not null and "timer_state"."planned_seconds" is not null and "timer_state"."started_at" is not null)),
	CONSTRAINT "timer_state_running" CHECK(("timer_state"."status" = 'running') = ("timer_state"."phase_ends_at" is not null)),
	CONSTRAINT "timer_state_paused" CHECK(("timer_state"."status" = 'paused') = ("timer_state"."remaining_seconds_when_paused" is not null)),
	CONSTRAINT "timer_state_cycle_index" CHECK("timer_state"."cycle_index" >= 0)
);
--> statement-breakpoint
CREATE TABLE `habit_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`habit_id` text NOT NULL,
	`date` text NOT NULL,
	`count` integer NOT NULL,
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "habit_entries_date" CHECK("habit_entries"."date" is date("habit_entries"."date", '+0 days')),
	CONSTRAINT "habit_entries_count" CHECK("habit_entries"."count" >= 0)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `habit_entries_by_habit` ON `habit_entries` (`habit_id`,`date`);--> statement-breakpoint
CREATE TABLE `habit_schedules` (
	`habit_id` text NOT NULL,
	`effective_date` text NOT NULL,
	`goal_count` integer NOT NULL,
	`weekdays` text NOT NULL,
	PRIMARY KEY(`habit_id`, `effective_date`),
	FOREIGN KEY (`habit_id`) REFERENCES `habits`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "habit_schedules_effective_date" CHECK("habit_schedules"."effective_date" is date("habit_schedules"."effective_date", '+0 days')),
	CONSTRAINT "habit_schedules_goal_count" CHECK("habit_schedules"."goal_count" between 1 and 99),
	CONSTRAINT "habit_schedules_weekday_count" CHECK(json_array_length("habit_schedules"."weekdays") between 1 and 7),
	CONSTRAINT "habit_schedules_weekday_range" CHECK("habit_schedules"."weekdays" not glob '*[^][,0-6]*' and "habit_schedules"."weekdays" not glob '*[0-6][0-6]*')
);
--> statement-breakpoint
CREATE TABLE `habits` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`unit` text,
	`reminder_time` text,
	`notification_ids` text NOT NULL,
	`color` text NOT NULL,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL,
	CONSTRAINT "habits_name" CHECK(length("habits"."name") between 1 and 60),
	CONSTRAINT "habits_unit" CHECK(length("habits"."unit") between 1 and 60),
	CONSTRAINT "habits_reminder_time" CHECK("habits"."reminder_time" glob '[0-2][0-9]:[0-5][0-9]' and "habits"."reminder_time" < '24:00'),
	CONSTRAINT "habits_color" CHECK("habits"."color" in ('green', 'blue', 'violet', 'pink', 'orange', 'teal', 'gray', 'red'))
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`id` integer PRIMARY KEY NOT NULL,
	`theme_id` text NOT NULL,
	`color_scheme` text NOT NULL,
	`custom_colors` text,
	`true_black` integer NOT NULL,
	`focus_min` integer NOT NULL,
	`short_break_min` integer NOT NULL,
	`long_break_min` integer NOT NULL,
	`long_break_every` integer NOT NULL,
	`week_start` integer NOT NULL,
	`selected_workspace_id` text,
	`last_used_workspace_id` text,
	`last_rollover_date` text NOT NULL,
	`task_reminders_enabled` integer NOT NULL,
	FOREIGN KEY (`selected_workspace_id`) REFERENCES `workspaces`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`last_used_workspace_id`) REFERENCES `workspaces`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "settings_singleton" CHECK("settings"."id" = 1),
	CONSTRAINT "settings_theme_id" CHECK("settings"."theme_id" in ('green', 'blue', 'violet', 'pink', 'orange', 'teal', 'gray')),
	CONSTRAINT "settings_color_scheme" CHECK("settings"."color_scheme" in ('system', 'light', 'dark')),
	CONSTRAINT "settings_focus_min" CHECK("settings"."focus_min" between 1 and 180),
	CONSTRAINT "settings_short_break_min" CHECK("settings"."short_break_min" between 1 and 180),
	CONSTRAINT "settings_long_break_min" CHECK("settings"."long_break_min" between 1 and 180),
	CONSTRAINT "settings_long_break_every" CHECK("settings"."long_break_every" between 1 and 12),
	CONSTRAINT "settings_week_start" CHECK("settings"."week_start" between 0 and 6),
	CONSTRAINT "settings_last_rollover_date" CHECK("settings"."last_rollover_date" is date("settings"."last_rollover_date", '+0 days'))
);
--> statement-breakpoint
CREATE TABLE `subtasks` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`title` text NOT NULL,
	`search_text` text NOT NULL,
	`done` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "subtasks_title" CHECK(length("subtasks"."title") between 1 and 300)
);
--> statement-breakpoint
CREATE INDEX `subtasks_by_task` ON `subtasks` (`task_id`,`done`);--> statement-breakpoint
CREATE TABLE `task_labels` (
	`task_id` text NOT NULL,
	`label_id` text NOT NULL,
	PRIMARY KEY(`task_id`, `label_id`),
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`label_id`) REFERENCES `labels`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `task_labels_by_label` ON `task_labels` (`label_id`);--> statement-breakpoint
CREATE TABLE `tasks` (
	`id` text PRIMARY KEY NOT NULL,
	`workspace_id` text NOT NULL,
	`project_id` text NOT NULL,
	`key_number` integer NOT NULL,
	`status` text NOT NULL,
	`priority` text NOT NULL,
	`due_date` text,
	`due_time` text,
	`original_due_date` text,
	`repeat` text,
	`is_history_copy` integer NOT NULL,
	`completed_at` text,
	`created_at` text NOT NULL,
	`updated_at` text NOT NULL,
	`board_order` real NOT NULL,
	`title` text NOT NULL,
	`search_text` text NOT NULL,
	`notes` text NOT NULL,
	FOREIGN KEY (`workspace_id`) REFERENCES `workspaces`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`workspace_id`,`project_id`) REFERENCES `projects`(`workspace_id`,`id`) ON UPDATE no action ON DELETE no action,
	CONSTRAINT "tasks_key_number" CHECK("tasks"."key_number" >= 1),
	CONSTRAINT "tasks_title" CHECK(length("tasks"."title") between 1 and 300),
	CONSTRAINT "tasks_notes" CHECK(length("tasks"."notes") between 0 and 10000),
	CONSTRAINT "tasks_status" CHECK("tasks"."status" in ('todo', 'in_progress', 'in_review', 'done')),
	CONSTRAINT "tasks_priority" CHECK("tasks"."priority" in ('high', 'medium', 'low', 'none')),
	CONSTRAINT "tasks_due_date" CHECK("tasks"."due_date" is date("tasks"."due_date", '+0 days')),
	CONSTRAINT "tasks_due_time" CHECK("tasks"."due_time" glob '[0-2][0-9]:[0-5][0-9]' and "tasks"."due_time" < '24:00'),
	CONSTRAINT "tasks_original_due_date" CHECK("tasks"."original_due_date" is date("tasks"."original_due_date", '+0 days')),
	CONSTRAINT "tasks_undated" CHECK("tasks"."due_date" is not null or coalesce("tasks"."due_time", "tasks"."original_due_date", "tasks"."repeat") is null),
	CONSTRAINT "tasks_completion" CHECK(("tasks"."status" = 'done') = ("tasks"."completed_at" is not null)),
	CONSTRAINT "tasks_history_copy" CHECK(not "tasks"."is_history_copy" or "tasks"."status" = 'done'),
	CONSTRAINT "tasks_repeat_open" CHECK("tasks"."repeat" is null or "tasks"."status" <> 'done'),
	CONSTRAINT "tasks_repeat_freq" CHECK("tasks"."repeat" ->> 'freq' in ('daily', 'weekdays', 'weekly', 'monthly', 'yearly')),
	CONSTRAINT "tasks_repeat_interval" CHECK("tasks"."repeat" ->> 'interval' between 1 and 365),
	CONSTRAINT "tasks_repeat_start_date" CHECK("tasks"."repeat" ->> 'startDate' is date("tasks"."repeat" ->> 'startDate', '+0 days')),
	CONSTRAINT "tasks_repeat_occurrence_date" CHECK("tasks"."repeat" ->> 'occurrenceDate' is date("tasks"."repeat" ->> 'occurrenceDate', '+0 days'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tasks_key` ON `tasks` (`workspace_id`,`key_number`) WHERE is_history_copy = 0;--> statement-breakpoint
CREATE INDEX `tasks_open` ON `tasks` (`completed_at`,`due_date`,`due_time`,`project_id`,`status`,`priority`) WHERE completed_at is null;--> statement-breakpoint
CREATE INDEX `tasks_completed` ON `tasks` (`completed_at`) WHERE completed_at is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_workspace` ON `tasks` (`workspace_id`,`completed_at`,`due_date`);--> statement-breakpoint
CREATE INDEX `tasks_by_project` ON `tasks` (`project_id`,`completed_at`,`due_date`);--> statement-breakpoint
CREATE INDEX `tasks_carried_over` ON `tasks` (`completed_at`,`due_date`) WHERE original_due_date is not null;--> statement-breakpoint
CREATE INDEX `tasks_by_board_order` ON `tasks` (`status`,`board_order`);--> statement-breakpoint
CREATE TABLE `time_logs` (
	`id` text PRIMARY KEY NOT NULL,
	`task_id` text NOT NULL,
	`date` text NOT NULL,
	`minutes` integer NOT NULL,
	`note` text,
	`source` text NOT NULL,
	FOREIGN KEY (`task_id`) REFERENCES `tasks`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "time_logs_date" CHECK("time_logs"."date" is date("time_logs"."date", '+0 days')),
	CONSTRAINT "time_logs_minutes" CHECK("time_logs"."minutes" between 1 and 1440),
	CONSTRAINT "time_logs_note" CHECK(length("time_logs"."note") between 0 and 1000),
	CONSTRAINT "time_logs_source" CHECK("time_logs"."source" in ('manual', 'focus'))
);
--> statement-breakpoint
CREATE INDEX `time_logs_by_task` ON `time_logs` (`task_id`,`minutes`);--> statement-breakpoint
CREATE INDEX `time_logs_by_date` ON `time_logs` (`date`);--> statement-breakpoint
CREATE TABLE `labels` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	CONSTRAINT "labels_name" CHECK(length("labels"."name") between 1 and 60),
	CONSTRAINT "labels_color" CHECK("labels"."color" in ('green', 'blue', 'violet', 'pink', 'orange', 'teal', 'gray', 'red'))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `labels_name_unique` ON `labels` (`name`);--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`workspace_id` text NOT NULL,
	`name` text NOT NULL,
	`color` text NOT NULL,
	`is_inbox` integer NOT NULL,
	`archived` integer NOT NULL,
	`sort_order` integer NOT NULL,
	FOREIGN KEY (`workspace_id`) REFERENCES `workspaces`(`id`) ON UPDATE no action ON DELETE cascade,
	CONSTRAINT "projects_name" CHECK(length("projects"."name") between 1 and 60),
	CONSTRAINT "projects_color" CHECK("projects"."color" in ('green', 'blue', 'violet', 'pink', 'orange', 'teal', 'gray', 'red')),
	CONSTRAINT "projects_inbox_active" CHECK(not ("projects"."is_inbox" and "projects"."archived"))
);
--> statement-breakpoint
CREATE UNIQUE INDEX `projects_by_workspace` ON `projects` (`workspace_id`,`id`);--> statement-breakpoint
CREATE UNIQUE INDEX `projects_one_inbox` ON `projects` (`workspace_id`) WHERE is_inbox = 1;--> statement-breakpoint
CREATE TABLE `workspaces` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`prefix` text NOT NULL,
	`color` text NOT NULL,
	`next_key_number` integer NOT NULL,
	`archived` integer NOT NULL,
	`created_at` text NOT NULL,
	`sort_order` integer NOT NULL,
	CONSTRAINT "workspaces_name" CHECK(length("workspaces"."name") between 1 and 60),
	CONSTRAINT "workspaces_prefix_length" CHECK(length("workspaces"."prefix") between 2 and 6),
	CONSTRAINT "workspaces_prefix_letters" CHECK("workspaces"."prefix" not glob '*[^A-Z]*'),
	CONSTRAINT "workspaces_color" CHECK("workspaces"."color" in ('green', 'blue', 'violet', 'pink', 'orange', 'teal', 'gray', 'red')),
	CONSTRAINT "workspaces_next_key_number" CHECK("workspaces"."next_key_number" >= 1)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `workspaces_prefix_unique` ON `workspaces` (`prefix`);