import { randomUUID } from 'node:crypto'

/** Follows the first branch of a union, which is never the null one. */
function resolveUnion(schema) {
  const branches = schema.anyOf ?? schema.oneOf
  return branches
    ? resolveUnion(branches[0])
    : { ...schema, type: [schema.type].flat()[0] }
}

/** Builds a value that fits `schema`, preferring `examples[fieldName]`. */
export function createExample(schema, examples, fieldName?) {
  const {
    type,
    properties,
    items,
    format,
    minimum = 1,
    ...rest
  } = resolveUnion(schema)
  if (type === 'object') {
    return Object.fromEntries(
      Object.entries(properties).map(([name, property]) => [
        name,
        createExample(property, examples, name),
      ]),
    )
  }
  if (type === 'array') return [createExample(items, examples, fieldName)]
  const defaults = {
    string: format === 'uuid' ? randomUUID() : 'Text',
    integer: Math.max(minimum, 1),
    boolean: true,
  }
  return examples[fieldName] ?? rest.const ?? rest.enum?.[0] ?? defaults[type]
}

/** Lists `{ path, type }` for `schema` and every field nested in it. */
export function listFields(schema, path = []) {
  const { type, properties = {}, items } = resolveUnion(schema)
  const children = items ? [[0, items]] : Object.entries(properties)
  return [
    { path, type },
    ...children.flatMap(([key, child]) => listFields(child, [...path, key])),
  ]
}

/** Serializes `example` with the raw text `json` at `path`. */
export function replaceField(example, path, json) {
  if (path.length === 0) return json
  const body = structuredClone(example)
  const parent = path.slice(0, -1).reduce((value, key) => value[key], body)
  parent[path.at(-1)] = '<placeholder>'
  return JSON.stringify(body).replace('"<placeholder>"', () => json)
}
