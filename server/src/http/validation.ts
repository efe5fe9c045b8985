import type { FastifySchemaCompiler, FastifySerializerCompiler } from 'fastify'
import * as z from 'zod'

import type { App } from './app'
import { Refusal } from './refusal'

/** Used only for an issue whose schema gives no message of its own. */
const describeIssue: z.core.$ZodErrorMap = ({ path = [], input }) => {
  const field = path.findLast((key) => typeof key === 'string')
  if (!field) return "We couldn't read that request."
  const label = field.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`)
  return `The value for "${label}" is ${input === undefined ? 'missing' : 'not valid'}.`
}

const MAX_REPORTED_ISSUES = 20

const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input) => {
    const result = schema.safeParse(input, { error: describeIssue })
    if (result.success) return { value: result.data }
    const issues = result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ path, message }) => ({ path: path.join('.'), message }))
    return {
      error: new Refusal('invalidRequest', issues[0]?.message ?? '', {
        issues,
      }),
    }
  }

/** Parsing drops each field that the response schema does not list. */
const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({
  schema,
}) => {
  const compiledSchema = z.compile(schema)
  return (data) => JSON.stringify(compiledSchema.parse(data))
}

export function registerValidation(app: App): void {
  app.setValidatorCompiler(compileValidator)
  app.setSerializerCompiler(compileSerializer)

  // HTTP clients send a JSON content type with a POST that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  )
}
