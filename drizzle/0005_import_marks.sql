ALTER TABLE `measurement` ADD `importKey` text;--> statement-breakpoint
ALTER TABLE `measurement` ADD `inLastImport` integer DEFAULT false NOT NULL;