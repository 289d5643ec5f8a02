export interface OpenApiDocument {
  paths: object;
  components: { schemas: Record<string, object> };
}

function findReferencedNames(value: object | undefined): string[] {
  const matches = JSON.stringify(value).matchAll(/"#\/components\/schemas\/(\w+)"/g);
  return [...matches].flatMap(([, name]) => name ?? []);
}

/** The type provider emits an `…Input` twin of every component, even of response-only ones. */
export function removeUnusedInputs(document: OpenApiDocument): OpenApiDocument {
  const { schemas } = document.components;
  const usedNames = new Set(findReferencedNames(document.paths));
  // A Set iterator also visits the names that the loop adds.
  for (const name of usedNames) {
    findReferencedNames(schemas[name]).forEach((referencedName) => usedNames.add(referencedName));
  }
  const usedEntries = Object.entries(schemas).filter(
    ([name]) => usedNames.has(name) || !name.endsWith('Input'),
  );
  // Sorted, because the emitted order follows the order of imports.
  usedEntries.sort(([left], [right]) => left.localeCompare(right, 'en'));
  return {
    ...document,
    components: { ...document.components, schemas: Object.fromEntries(usedEntries) },
  };
}
