CREATE TABLE `measurement` (
	`id` text PRIMARY KEY NOT NULL,
	`takenAt` text NOT NULL,
	`weightKg` real,
	`waistCm` real,
	`note` text,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `measurement_takenAt` ON `measurement` (`takenAt`,`createdAt`,`id`);--> statement-breakpoint
CREATE INDEX `measurement_weight` ON `measurement` (`takenAt`,`weightKg`) WHERE weightKg is not null;--> statement-breakpoint
CREATE INDEX `measurement_waist` ON `measurement` (`takenAt`,`waistCm`) WHERE waistCm is not null;--> statement-breakpoint
CREATE TABLE `profile` (
	`id` text PRIMARY KEY NOT NULL,
	`heightCm` real NOT NULL,
	`unitSystem` text NOT NULL,
	`theme` text NOT NULL,
	`disclaimerAcceptedAt` text NOT NULL,
	`healthConnected` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL
);
