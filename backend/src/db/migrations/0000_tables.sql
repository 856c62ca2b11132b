CREATE TYPE "public"."age_band" AS ENUM('18-24', '25-34', '35-44', '45-54', '55+');--> statement-breakpoint
CREATE TYPE "public"."deletion_status" AS ENUM('requested', 'done');--> statement-breakpoint
CREATE TYPE "public"."occupation" AS ENUM('student', 'professional', 'other');--> statement-breakpoint
CREATE TYPE "public"."plan" AS ENUM('free', 'premium');--> statement-breakpoint
CREATE TYPE "public"."role_emphasis" AS ENUM('seeker', 'advertiser', 'both');--> statement-breakpoint
CREATE TYPE "public"."ad_status" AS ENUM('draft', 'live', 'paused', 'let', 'removed');--> statement-breakpoint
CREATE TYPE "public"."ad_type" AS ENUM('room', 'whole_property');--> statement-breakpoint
CREATE TYPE "public"."advertiser_type" AS ENUM('live_in_owner', 'flatmate', 'live_out_landlord', 'agent');--> statement-breakpoint
CREATE TYPE "public"."council_tax_band" AS ENUM('A', 'B', 'C', 'D', 'E', 'F', 'G', 'H', 'I', 'rates', 'pending', 'exempt');--> statement-breakpoint
CREATE TYPE "public"."epc_band" AS ENUM('A', 'B', 'C', 'D', 'E', 'F', 'G', 'pending', 'exempt');--> statement-breakpoint
CREATE TYPE "public"."furnishing" AS ENUM('furnished', 'part_furnished', 'unfurnished');--> statement-breakpoint
CREATE TYPE "public"."gender_mix" AS ENUM('female', 'male', 'mixed');--> statement-breakpoint
CREATE TYPE "public"."gender_preference" AS ENUM('female', 'male');--> statement-breakpoint
CREATE TYPE "public"."location_precision" AS ENUM('postcode', 'district');--> statement-breakpoint
CREATE TYPE "public"."mark_kind" AS ENUM('saved', 'hidden');--> statement-breakpoint
CREATE TYPE "public"."nation" AS ENUM('england', 'scotland', 'wales', 'northern_ireland');--> statement-breakpoint
CREATE TYPE "public"."property_type" AS ENUM('flat', 'house', 'studio');--> statement-breakpoint
CREATE TYPE "public"."rent_period" AS ENUM('week', 'month');--> statement-breakpoint
CREATE TYPE "public"."room_size" AS ENUM('single', 'double', 'ensuite');--> statement-breakpoint
CREATE TYPE "public"."notice_kind" AS ENUM('ad_expiring', 'ad_paused', 'saved_search_match');--> statement-breakpoint
CREATE TYPE "public"."feedback_category" AS ENUM('bug', 'idea', 'other');--> statement-breakpoint
CREATE TYPE "public"."report_reason" AS ENUM('scam', 'inaccurate', 'offensive', 'other');--> statement-breakpoint
CREATE TABLE "deletion_request" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"status" "deletion_status" DEFAULT 'requested' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "deletion_request_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "profile" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"auth_subject" text,
	"display_name" text DEFAULT '' NOT NULL,
	"photo_key" text,
	"about" text DEFAULT '' NOT NULL,
	"age_band" "age_band",
	"occupation" "occupation",
	"smoker" boolean,
	"role" "role_emphasis" DEFAULT 'both' NOT NULL,
	"plan" "plan" DEFAULT 'free' NOT NULL,
	"premium_until" timestamp (3) with time zone,
	"notify_messages" boolean DEFAULT true NOT NULL,
	"notify_stale_ads" boolean DEFAULT true NOT NULL,
	"notify_saved_searches" boolean DEFAULT true NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"deletion_requested_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "profile_authSubject_unique" UNIQUE("auth_subject")
);
--> statement-breakpoint
CREATE TABLE "purchase" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"product_id" text NOT NULL,
	"store_transaction_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "purchase_storeTransactionId_unique" UNIQUE("store_transaction_id")
);
--> statement-breakpoint
CREATE TABLE "session" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_code" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempts" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ad_mark" (
	"user_id" uuid NOT NULL,
	"ad_id" uuid NOT NULL,
	"mark" "mark_kind" NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "ad_mark_user_id_ad_id_pk" PRIMARY KEY("user_id","ad_id")
);
--> statement-breakpoint
CREATE TABLE "ad_photo" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ad_id" uuid NOT NULL,
	"image_key" text NOT NULL,
	"blurhash" text NOT NULL,
	"position" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ad" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"status" "ad_status" DEFAULT 'draft' NOT NULL,
	"version" integer DEFAULT 1 NOT NULL,
	"is_sample" boolean DEFAULT false NOT NULL,
	"type" "ad_type" DEFAULT 'room' NOT NULL,
	"advertiser_type" "advertiser_type",
	"landlord_registration" text,
	"title" text,
	"description" text,
	"postcode" text,
	"postcode_district" text,
	"area_name" text,
	"nation" "nation",
	"lat" double precision,
	"lng" double precision,
	"location_precision" "location_precision",
	"circle_radius_metres" integer,
	"station_name" text,
	"station_miles" double precision,
	"rent_pence" integer,
	"rent_period" "rent_period",
	"rent_pcm" integer,
	"deposit" integer,
	"bills_included" boolean,
	"bills_covered" text[] DEFAULT '{}' NOT NULL,
	"bills_estimate_pcm" integer,
	"available_from" date,
	"min_stay_months" smallint DEFAULT 1 NOT NULL,
	"max_stay_months" smallint,
	"part_week" boolean DEFAULT false NOT NULL,
	"room_size" "room_size",
	"property_type" "property_type",
	"bedrooms" smallint,
	"bathrooms" smallint,
	"furnishing" "furnishing",
	"amenities" text[] DEFAULT '{}' NOT NULL,
	"epc_band" "epc_band",
	"council_tax_band" "council_tax_band",
	"current_flatmates" smallint,
	"flatmate_age_min" smallint,
	"flatmate_age_max" smallint,
	"flatmate_occupations" jsonb,
	"gender_mix" "gender_mix",
	"pets" boolean,
	"smoking_ok" boolean,
	"household_notes" text DEFAULT '' NOT NULL,
	"couples_welcome" boolean,
	"pets_welcome" boolean,
	"smokers_welcome" boolean,
	"students_welcome" boolean,
	"gender_preference" "gender_preference",
	"published_at" timestamp (3) with time zone,
	"early_access_until" timestamp (3) with time zone,
	"boosted_until" timestamp (3) with time zone,
	"stale_warned_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "ad_view" (
	"ad_id" uuid NOT NULL,
	"viewer_id" uuid NOT NULL,
	CONSTRAINT "ad_view_ad_id_viewer_id_pk" PRIMARY KEY("ad_id","viewer_id")
);
--> statement-breakpoint
CREATE TABLE "conversation" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ad_id" uuid,
	"seeker_id" uuid,
	"advertiser_id" uuid,
	"started_by" uuid,
	"blocked_by" uuid,
	"last_position" integer DEFAULT 0 NOT NULL,
	"last_message_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "conversation_adId_seekerId_unique" UNIQUE("ad_id","seeker_id")
);
--> statement-breakpoint
CREATE TABLE "message" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"conversation_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"sender_id" uuid NOT NULL,
	"client_id" uuid,
	"body" text NOT NULL,
	"sent_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"read_at" timestamp (3) with time zone,
	CONSTRAINT "message_conversationId_position_unique" UNIQUE("conversation_id","position"),
	CONSTRAINT "message_senderId_clientId_unique" UNIQUE("sender_id","client_id")
);
--> statement-breakpoint
CREATE TABLE "notice" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" "notice_kind" NOT NULL,
	"subject_id" uuid NOT NULL,
	"subject_label" text NOT NULL,
	"count" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "notice_userId_kind_subjectId_unique" UNIQUE("user_id","kind","subject_id")
);
--> statement-breakpoint
CREATE TABLE "room_wanted" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"areas" jsonb NOT NULL,
	"budget_pcm" integer NOT NULL,
	"move_in" date NOT NULL,
	"stay_months" smallint,
	"text" text NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "room_wanted_userId_unique" UNIQUE("user_id")
);
--> statement-breakpoint
CREATE TABLE "ad_change" (
	"ad_id" uuid PRIMARY KEY NOT NULL,
	"change_number" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "change_counter" (
	"value" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_search" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"place_label" text NOT NULL,
	"criteria" jsonb NOT NULL,
	"notify" boolean NOT NULL,
	"last_looked_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "feedback" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"category" "feedback_category" NOT NULL,
	"body" text NOT NULL,
	"screenshot_key" text,
	"app_version" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "report" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"ad_id" uuid,
	"reporter_id" uuid NOT NULL,
	"reason" "report_reason" NOT NULL,
	"note" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "deletion_request" ADD CONSTRAINT "deletion_request_user_id_profile_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profile"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase" ADD CONSTRAINT "purchase_user_id_profile_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "session" ADD CONSTRAINT "session_user_id_profile_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_mark" ADD CONSTRAINT "ad_mark_user_id_profile_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_photo" ADD CONSTRAINT "ad_photo_ad_id_ad_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad" ADD CONSTRAINT "ad_owner_id_profile_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_view" ADD CONSTRAINT "ad_view_ad_id_ad_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ad_view" ADD CONSTRAINT "ad_view_viewer_id_profile_id_fk" FOREIGN KEY ("viewer_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation" ADD CONSTRAINT "conversation_ad_id_ad_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation" ADD CONSTRAINT "conversation_seeker_id_profile_id_fk" FOREIGN KEY ("seeker_id") REFERENCES "public"."profile"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation" ADD CONSTRAINT "conversation_advertiser_id_profile_id_fk" FOREIGN KEY ("advertiser_id") REFERENCES "public"."profile"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation" ADD CONSTRAINT "conversation_started_by_profile_id_fk" FOREIGN KEY ("started_by") REFERENCES "public"."profile"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversation" ADD CONSTRAINT "conversation_blocked_by_profile_id_fk" FOREIGN KEY ("blocked_by") REFERENCES "public"."profile"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message" ADD CONSTRAINT "message_conversation_id_conversation_id_fk" FOREIGN KEY ("conversation_id") REFERENCES "public"."conversation"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "message" ADD CONSTRAINT "message_sender_id_profile_id_fk" FOREIGN KEY ("sender_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notice" ADD CONSTRAINT "notice_user_id_profile_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "room_wanted" ADD CONSTRAINT "room_wanted_user_id_profile_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_search" ADD CONSTRAINT "saved_search_user_id_profile_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "feedback" ADD CONSTRAINT "feedback_user_id_profile_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report" ADD CONSTRAINT "report_ad_id_ad_id_fk" FOREIGN KEY ("ad_id") REFERENCES "public"."ad"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "report" ADD CONSTRAINT "report_reporter_id_profile_id_fk" FOREIGN KEY ("reporter_id") REFERENCES "public"."profile"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "purchase_user_id_index" ON "purchase" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "session_user_id_index" ON "session" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "ad_mark_ad_id_index" ON "ad_mark" USING btree ("ad_id");--> statement-breakpoint
CREATE INDEX "ad_photo_ad_id_position_index" ON "ad_photo" USING btree ("ad_id","position");--> statement-breakpoint
CREATE INDEX "ad_photo_image_key_index" ON "ad_photo" USING btree ("image_key");--> statement-breakpoint
CREATE INDEX "ad_owner_id_index" ON "ad" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "ad_keywords_index" ON "ad" USING gin (to_tsvector('english', coalesce("title", '') || ' ' || coalesce("description", '') || ' ' || "household_notes")) WHERE "ad"."status" = 'live';--> statement-breakpoint
CREATE INDEX "ad_updated_at_index" ON "ad" USING btree ("updated_at") WHERE "ad"."status" = 'live';--> statement-breakpoint
CREATE INDEX "ad_view_viewer_id_index" ON "ad_view" USING btree ("viewer_id");--> statement-breakpoint
CREATE INDEX "conversation_seeker_id_last_message_at_index" ON "conversation" USING btree ("seeker_id","last_message_at");--> statement-breakpoint
CREATE INDEX "conversation_advertiser_id_last_message_at_index" ON "conversation" USING btree ("advertiser_id","last_message_at");--> statement-breakpoint
CREATE INDEX "conversation_started_by_created_at_index" ON "conversation" USING btree ("started_by","created_at");--> statement-breakpoint
CREATE INDEX "ad_change_change_number_index" ON "ad_change" USING btree ("change_number");--> statement-breakpoint
CREATE INDEX "saved_search_user_id_index" ON "saved_search" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "feedback_user_id_index" ON "feedback" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "report_ad_id_index" ON "report" USING btree ("ad_id");--> statement-breakpoint
CREATE INDEX "report_reporter_id_index" ON "report" USING btree ("reporter_id");