INSERT INTO catalog_clock (updated_at) VALUES (now());
--> statement-breakpoint
-- The lock on catalog_clock lasts until commit, so updated_at values commit in increasing order
-- and a client's cursor cannot pass an editor's open transaction.
CREATE FUNCTION set_catalog_updated_at() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE catalog_clock
  SET updated_at = greatest(clock_timestamp(), updated_at + interval '1 millisecond')
  RETURNING updated_at INTO NEW.updated_at;
  RETURN NEW;
END $$;
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON exercises
FOR EACH ROW EXECUTE FUNCTION set_catalog_updated_at();
--> statement-breakpoint
CREATE TRIGGER set_updated_at BEFORE INSERT OR UPDATE ON curated_programs
FOR EACH ROW EXECUTE FUNCTION set_catalog_updated_at();
--> statement-breakpoint
-- A program travels with its children, so a change to one of them is a change to the program.
CREATE FUNCTION touch_curated_program() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE curated_programs SET updated_at = DEFAULT WHERE id IN (OLD.program_id, NEW.program_id);
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE TRIGGER touch_program AFTER INSERT OR UPDATE OR DELETE ON curated_workouts
FOR EACH ROW EXECUTE FUNCTION touch_curated_program();
--> statement-breakpoint
CREATE TRIGGER touch_program AFTER INSERT OR UPDATE OR DELETE ON curated_workout_exercises
FOR EACH ROW EXECUTE FUNCTION touch_curated_program();
--> statement-breakpoint
CREATE TRIGGER touch_program AFTER INSERT OR UPDATE OR DELETE ON curated_program_slots
FOR EACH ROW EXECUTE FUNCTION touch_curated_program();
--> statement-breakpoint
-- Runs at commit. A user's copy of a program that breaks these rules could not be synced.
CREATE FUNCTION validate_curated_program() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  last_week integer := (SELECT max(week) FROM curated_program_slots WHERE program_id = NEW.id);
BEGIN
  -- Only the transaction's last change of a program needs validation.
  IF NEW.updated_at <> (SELECT updated_at FROM curated_programs WHERE id = NEW.id) THEN
    RETURN NULL;
  END IF;
  IF last_week IS NULL OR last_week > NEW.weeks THEN
    RAISE check_violation USING MESSAGE = format(
      'Program %s needs at least one slot, and none after week %s', NEW.name_key, NEW.weeks);
  END IF;
  IF EXISTS (
    SELECT FROM curated_workouts workout
    LEFT JOIN curated_workout_exercises entry
      ON entry.program_id = workout.program_id AND entry.workout_id = workout.id
    WHERE workout.program_id = NEW.id
    GROUP BY workout.id
    HAVING count(DISTINCT entry.position) <> count(*) OR max(entry.position) <> count(*) - 1
  ) THEN
    RAISE check_violation USING MESSAGE = format(
      'Each workout of program %s needs exercises at positions 0 to n-1', NEW.name_key);
  END IF;
  RETURN NULL;
END $$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER validate_program AFTER INSERT OR UPDATE ON curated_programs
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION validate_curated_program();
--> statement-breakpoint
-- Clients never learn of a removed id, and users' history refers to it.
CREATE FUNCTION refuse_catalog_removal() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE restrict_violation USING MESSAGE = format(
    'A row of %s cannot be deleted or change its id; set active = false', TG_TABLE_NAME);
END $$;
--> statement-breakpoint
CREATE TRIGGER refuse_removal BEFORE DELETE OR TRUNCATE OR UPDATE OF id ON exercises
FOR EACH STATEMENT EXECUTE FUNCTION refuse_catalog_removal();
--> statement-breakpoint
CREATE TRIGGER refuse_removal BEFORE DELETE OR TRUNCATE OR UPDATE OF id ON curated_programs
FOR EACH STATEMENT EXECUTE FUNCTION refuse_catalog_removal();
