import fc from 'fast-check'

const toJson = (arbitrary) => arbitrary.map((value) => JSON.stringify(value))

function repeatText(text, min, max) {
  return fc.integer({ min, max }).map((count) => text.repeat(count))
}

function surroundWithText(...characters) {
  return fc
    .tuple(fc.string(), fc.constantFrom(...characters), fc.string())
    .map((parts) => parts.join(''))
}

const VALUES_BY_TYPE = {
  string: fc.string({ unit: 'binary' }),
  integer: fc.integer(),
  boolean: fc.boolean(),
  array: fc.array(fc.jsonValue({ maxDepth: 2 })),
  object: fc.dictionary(fc.string(), fc.jsonValue({ maxDepth: 2 })),
}

const OUT_OF_RANGE_JSON_BY_TYPE = {
  string: [
    toJson(surroundWithText('\0')),
    toJson(surroundWithText('\ud800', '\udfff')),
    toJson(repeatText('x', 9000, 60_000)),
  ],
  integer: [
    fc.bigInt({ min: 2n ** 31n, max: 2n ** 40n }).map(String),
    fc.constantFrom('1e308', '-1e308', '1e999', '9007199254740993', '0.5'),
  ],
  object: [fc.constant('{"__proto__":{}}')],
}

const deepNesting = repeatText('[', 100, 30_000).map(
  (brackets) => brackets + ']'.repeat(brackets.length),
)

/** Lists arbitraries of JSON text that no field of `type` accepts. */
export function listInvalidJson(type) {
  const { [type]: _validValues, ...wrongTypeValues } = VALUES_BY_TYPE
  return [
    toJson(fc.oneof(...Object.values(wrongTypeValues))),
    deepNesting,
    ...(OUT_OF_RANGE_JSON_BY_TYPE[type] ?? []),
  ]
}

export const MALFORMED_PERCENT_ENCODING = fc.constantFrom(
  '%',
  '%zz',
  '%ED%A0%80',
)

export const INVALID_PARAMETERS = [
  surroundWithText('\0').map(encodeURIComponent),
  repeatText('9', 300, 8000),
]

export const INVALID_HEADERS = [
  fc.constantFrom('', 'é'),
  repeatText('x', 201, 8000),
]

export const UNREADABLE_BODIES = [
  toJson(VALUES_BY_TYPE.object).map((json) => json.slice(0, -1)),
  toJson(repeatText('x', 65_536, 80_000)),
]
