CREATE TABLE "loose_image" (
	"id" bigserial PRIMARY KEY NOT NULL,
	"image_key" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE INDEX "profile_photo_key_index" ON "profile" USING btree ("photo_key");--> statement-breakpoint
CREATE INDEX "feedback_screenshot_key_index" ON "feedback" USING btree ("screenshot_key");--> statement-breakpoint
-- Lists an image in the transaction that lets go of it, so that a crash cannot strand its files.
CREATE FUNCTION note_loose_image() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  old_key text := to_jsonb(OLD) ->> TG_ARGV[0];
BEGIN
  IF old_key IS NOT NULL AND old_key IS DISTINCT FROM to_jsonb(NEW) ->> TG_ARGV[0] THEN
    INSERT INTO loose_image (image_key) VALUES (old_key);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER ad_photo_dropped AFTER UPDATE OF image_key OR DELETE ON ad_photo
  FOR EACH ROW EXECUTE FUNCTION note_loose_image('image_key');
--> statement-breakpoint
CREATE TRIGGER profile_photo_dropped AFTER UPDATE OF photo_key OR DELETE ON profile
  FOR EACH ROW EXECUTE FUNCTION note_loose_image('photo_key');
--> statement-breakpoint
CREATE TRIGGER screenshot_dropped AFTER UPDATE OF screenshot_key OR DELETE ON feedback
  FOR EACH ROW EXECUTE FUNCTION note_loose_image('screenshot_key');
