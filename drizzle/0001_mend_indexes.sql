-- In a browser, a write that ran out of space under 1.0.0 could leave the indexes at odds with the table.
-- Writing every row again rebuilds them. REINDEX would fail where the broken key let an edit in as a
-- second row with the same id; here the later row wins.
CREATE TABLE `kept` AS SELECT * FROM `measurement` NOT INDEXED ORDER BY rowid;--> statement-breakpoint
DELETE FROM `measurement`;--> statement-breakpoint
INSERT OR REPLACE INTO `measurement` SELECT * FROM `kept` ORDER BY rowid;--> statement-breakpoint
DROP TABLE `kept`;
