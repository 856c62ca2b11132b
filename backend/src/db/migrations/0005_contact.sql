ALTER TABLE "room_wanted" ADD COLUMN "reach" jsonb NOT NULL;--> statement-breakpoint
CREATE INDEX "conversation_blocked_by_index" ON "conversation" USING btree ("blocked_by") WHERE "conversation"."blocked_by" is not null;--> statement-breakpoint
CREATE INDEX "message_unread_index" ON "message" USING btree ("conversation_id") WHERE "message"."read_at" is null;--> statement-breakpoint
CREATE INDEX "room_wanted_updated_at_id_index" ON "room_wanted" USING btree ("updated_at","id");