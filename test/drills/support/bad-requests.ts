import {
  INVALID_HEADERS,
  INVALID_PARAMETERS,
  listInvalidJson,
  MALFORMED_PERCENT_ENCODING,
  UNREADABLE_BODIES,
} from './invalid-values'
import { createExample, listFields, replaceField } from './schema-examples'

function buildUrl(
  { path, operation: { parameters = [] } },
  examples,
  overrides = {},
) {
  let pathname = path
  const query = []
  for (const { name, in: location, required, schema } of parameters) {
    const value = overrides[name] ?? createExample(schema, examples, name)
    if (location === 'path') pathname = pathname.replace(`{${name}}`, value)
    if (location === 'query' && (required || name in overrides))
      query.push(`${name}=${value}`)
  }
  return `${pathname}?${query.join('&')}`
}

function listParameterDefects(route, examples) {
  return (route.operation.parameters ?? []).flatMap(({ name, in: location }) =>
    location === 'header'
      ? INVALID_HEADERS.map((values) =>
          values.map((value) => ({ headers: { [name]: value } })),
        )
      : INVALID_PARAMETERS.map((values) =>
          values.map((value) => ({
            url: buildUrl(route, examples, { [name]: value }),
          })),
        ),
  )
}

function listInvalidBodies(bodySchema, exampleBody) {
  return listFields(bodySchema).flatMap(({ path, type }) =>
    listInvalidJson(type).map((values) =>
      values.map((json) => replaceField(exampleBody, path, json)),
    ),
  )
}

/** Each arbitrary generates requests to `route` that have one kind of defect. */
export function listRequestArbitraries(route, examples) {
  const bodySchema =
    route.operation.requestBody?.content['application/json']?.schema
  const exampleBody = bodySchema && createExample(bodySchema, examples)
  const url = buildUrl(route, examples)
  const invalidBodies = [
    ...(route.method === 'GET' ? [] : UNREADABLE_BODIES),
    ...(bodySchema ? listInvalidBodies(bodySchema, exampleBody) : []),
  ]

  const defects = [
    MALFORMED_PERCENT_ENCODING.map((suffix) => ({
      url: url.replace('?', `${suffix}?`),
    })),
    ...listParameterDefects(route, examples),
    ...invalidBodies.map((bodies) => bodies.map((body) => ({ body }))),
  ]
  return defects.map((arbitrary) =>
    arbitrary.map((defect) => ({
      route,
      url,
      body: JSON.stringify(exampleBody),
      ...defect,
    })),
  )
}
