-- Search keeps the live ads in memory and catches up from ad_change before it answers.
-- The triggers are deferred, so the counter's row is the last lock that a transaction takes and is
-- held until it commits: numbers then appear in order, and a reader can never skip one.
INSERT INTO change_counter (value) VALUES (0);
--> statement-breakpoint
CREATE FUNCTION log_ad_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  changed_ad uuid;
  taken bigint := nullif(current_setting('flatshare.change_number', true), '');
BEGIN
  IF TG_TABLE_NAME = 'ad' THEN
    changed_ad := coalesce(NEW.id, OLD.id);
  ELSE
    changed_ad := coalesce(NEW.ad_id, OLD.ad_id);
  END IF;
  IF taken IS NULL THEN
    UPDATE change_counter SET value = value + 1 RETURNING value INTO taken;
    PERFORM set_config('flatshare.change_number', taken::text, true);
  END IF;
  INSERT INTO ad_change (ad_id, change_number) VALUES (changed_ad, taken)
    ON CONFLICT (ad_id) DO UPDATE SET change_number = taken WHERE ad_change.change_number <> taken;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER ad_changed AFTER INSERT OR UPDATE OR DELETE ON ad
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_ad_change();
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER ad_photo_changed AFTER INSERT OR UPDATE OR DELETE ON ad_photo
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION log_ad_change();
