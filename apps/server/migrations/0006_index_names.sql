-- The ranks are SUFFIX_RANKS in src/discovery/tables.ts.
CREATE FUNCTION list_name_suffixes(search_name text) RETURNS TABLE (rank integer, suffix text)
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE ROWS 15
BEGIN ATOMIC
  SELECT
    CASE WHEN start = 1 THEN 0 WHEN substr(search_name, start - 1, 1) = ' ' THEN 1 ELSE 2 END,
    substr(search_name, start)
  FROM generate_series(1, length(search_name)) start
  WHERE substr(search_name, start, 1) <> ' ';
END;
--> statement-breakpoint
CREATE FUNCTION update_name_suffixes() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF OLD.discoverable THEN
    DELETE FROM name_suffixes WHERE (rank, suffix, search_name, user_id) IN (
      SELECT rank, suffix, OLD.search_name, OLD.id FROM list_name_suffixes(OLD.search_name)
    );
  END IF;
  IF NEW.discoverable THEN
    INSERT INTO name_suffixes (rank, suffix, search_name, user_id)
    SELECT rank, suffix, NEW.search_name, NEW.id FROM list_name_suffixes(NEW.search_name);
  END IF;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER users_name_suffixes
AFTER INSERT OR DELETE OR UPDATE OF display_name, discoverable ON users
FOR EACH ROW EXECUTE FUNCTION update_name_suffixes();
--> statement-breakpoint
INSERT INTO name_suffixes (rank, suffix, search_name, user_id)
SELECT rank, suffix, search_name, id FROM users, list_name_suffixes(search_name) WHERE discoverable;
--> statement-breakpoint
ALTER TABLE users ALTER COLUMN search_name SET STATISTICS -1;
