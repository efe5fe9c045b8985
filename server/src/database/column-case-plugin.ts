import {
  CamelCasePlugin,
  type PluginTransformResultArgs,
  type QueryResult,
  type UnknownRow,
} from 'kysely'

/** Renames columns only: JSON values are stored with camel case keys. */
export class ColumnCasePlugin extends CamelCasePlugin {
  override async transformResult({
    result,
  }: PluginTransformResultArgs): Promise<QueryResult<UnknownRow>> {
    const columns = Object.keys(result.rows[0] ?? {}).map((name) => ({
      name,
      key: this.camelCase(name),
    }))
    // V8 turns a wide row into a hash table if its keys are added one by one.
    const emptyRow = Object.fromEntries(columns.map(({ key }) => [key, null]))
    const rows = result.rows.map((row) => {
      const renamedRow: UnknownRow = { ...emptyRow }
      for (const { name, key } of columns) renamedRow[key] = row[name]
      return renamedRow
    })
    return { ...result, rows }
  }
}
