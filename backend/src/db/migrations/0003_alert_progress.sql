CREATE TABLE "alert_progress" (
	"is_only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"published_until" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
DROP INDEX "ad_change_change_number_index";--> statement-breakpoint
CREATE INDEX "ad_change_change_number_ad_id_index" ON "ad_change" USING btree ("change_number","ad_id");