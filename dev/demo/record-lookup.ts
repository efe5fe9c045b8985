export function getRecordByName<Row extends { name: string }>(
  records: Row[],
  name: string,
): Row {
  const record = records.find((candidate) => candidate.name === name)
  if (!record) throw new Error(`No demo record has the name "${name}"`)
  return record
}
