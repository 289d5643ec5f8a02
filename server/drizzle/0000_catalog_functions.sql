-- True for an object with an "en" key, only keys of `locales`, and strings of 1 to max_length.
CREATE FUNCTION is_localized_text(document jsonb, locales text[], max_length integer)
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT document ? 'en' AND NOT EXISTS (
    SELECT FROM jsonb_each(document)
    WHERE key <> ALL (locales)
      OR jsonb_typeof(value) <> 'string'
      OR length(value #>> '{}') NOT BETWEEN 1 AND max_length
  )
$$;
--> statement-breakpoint
-- True for an object with an "en" key, only keys of `locales`, and arrays of strings.
CREATE FUNCTION is_localized_list(document jsonb, locales text[])
RETURNS boolean LANGUAGE sql IMMUTABLE AS $$
  SELECT document ? 'en' AND NOT EXISTS (
    SELECT FROM jsonb_each(document)
    WHERE key <> ALL (locales)
      OR jsonb_typeof(value) <> 'array'
      OR value @? 'strict $[*] ? (@.type() != "string")'
  )
$$;
