import { isDeepStrictEqual } from 'node:util';

type Fields = Record<string, unknown>;

interface Versions<Value> {
  /** In the database now. */
  stored: Value;
  /** Bundled at the last seeding. */
  seeded: Value;
  /** Bundled with this release. */
  bundled: Value;
}

// No constraint ties these fields to another one, so each merges by itself.
const LOCALIZED_FIELDS = ['names', 'description', 'formCues', 'aliases'];
const MEDIA_FIELDS = ['animationPath', 'thumbnailPath'];

function getField({ stored, seeded, bundled }: Versions<Fields>, field: string): Versions<unknown> {
  return { stored: stored[field], seeded: seeded[field], bundled: bundled[field] };
}

function mergeValue<Value>({ stored, seeded, bundled }: Versions<Value>): Value {
  return isDeepStrictEqual(stored, seeded) ? bundled : stored;
}

function mergeLocales(versions: Versions<Fields>): Fields {
  const locales = Object.keys({ ...versions.stored, ...versions.bundled });
  const entries = locales.map((locale) => [locale, mergeValue(getField(versions, locale))]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function getInterdependentFields(row: Fields): Fields {
  const independentFields = [...LOCALIZED_FIELDS, ...MEDIA_FIELDS];
  return Object.fromEntries(
    Object.entries(row).filter(([field]) => !independentFields.includes(field)),
  );
}

/**
 * A three-way merge in which an editor's change always wins. Each locale of a text and each
 * media path merges by itself; the other fields depend on each other and merge as one value.
 */
export function mergeSeed(versions: Versions<Fields>): Fields {
  const { stored, seeded, bundled } = versions;
  const merged = mergeValue({
    stored: getInterdependentFields(stored),
    seeded: getInterdependentFields(seeded),
    bundled: getInterdependentFields(bundled),
  });
  for (const field of MEDIA_FIELDS.filter((name) => name in bundled)) {
    merged[field] = mergeValue(getField(versions, field));
  }
  for (const field of LOCALIZED_FIELDS.filter((name) => name in bundled)) {
    merged[field] = mergeLocales(getField(versions, field) as Versions<Fields>);
  }
  return merged;
}
