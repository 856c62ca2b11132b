DROP INDEX "ad_owner_id_index";--> statement-breakpoint
CREATE INDEX "ad_owner_id_postcode_index" ON "ad" USING btree ("owner_id","postcode");