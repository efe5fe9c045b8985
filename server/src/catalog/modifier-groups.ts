import type {
  ModifierGroupInput,
  OptionInput,
} from '@second-steep/domain/contracts/staff/menu-input'
import { formatCents } from '@second-steep/domain/money'

import type { CatalogEditor } from './edit-catalog'
import { incrementVersion, requireRecord } from './records'

type OptionColumns = Omit<OptionInput, 'id'> & {
  groupId: string
  position: number
}

async function createOption(
  { transaction, recordAudit }: CatalogEditor,
  option: OptionColumns,
): Promise<string> {
  const { id } = await transaction
    .insertInto('modifierOptions')
    .values(option)
    .returning('id')
    .executeTakeFirstOrThrow()
  await recordAudit({
    action: 'option.create',
    subjectId: id,
    summary: `Added the option ${option.name} at ${formatCents(option.priceDeltaCents)}`,
  })
  return id
}

async function updateOption(
  { transaction, recordAudit }: CatalogEditor,
  id: string,
  option: OptionColumns,
): Promise<void> {
  const previous = await transaction
    .selectFrom('modifierOptions')
    .select('priceDeltaCents')
    .where('id', '=', id)
    .where('groupId', '=', option.groupId)
    .executeTakeFirst()
  const previousCents = requireRecord(previous, 'option').priceDeltaCents
  await transaction
    .updateTable('modifierOptions')
    .set(option)
    .where('id', '=', id)
    .execute()
  if (option.priceDeltaCents !== previousCents) {
    await recordAudit({
      action: 'option.reprice',
      subjectId: id,
      summary: `Changed the price of ${option.name} from ${formatCents(previousCents)} to ${formatCents(option.priceDeltaCents)}`,
    })
  }
}

/** Existing options keep their ids, which bags and past orders refer to. */
async function replaceOptions(
  editor: CatalogEditor,
  groupId: string,
  options: OptionInput[],
) {
  const keptIds: string[] = []
  for (const [position, { id, ...option }] of options.entries()) {
    const columns = { ...option, groupId, position }
    if (id) await updateOption(editor, id, columns)
    keptIds.push(id ?? (await createOption(editor, columns)))
  }
  await editor.transaction
    .deleteFrom('modifierOptions')
    .where('groupId', '=', groupId)
    .where('id', 'not in', keptIds)
    .execute()
}

export async function createModifierGroup(
  editor: CatalogEditor,
  { name, required, maxSelect, options }: ModifierGroupInput,
): Promise<string> {
  const { id } = await editor.transaction
    .insertInto('modifierGroups')
    .values({ name, required, maxSelect })
    .returning('id')
    .executeTakeFirstOrThrow()
  await replaceOptions(editor, id, options)
  return id
}

export async function updateModifierGroup(
  editor: CatalogEditor,
  id: string,
  { version, options, ...columns }: ModifierGroupInput,
): Promise<void> {
  await incrementVersion(editor.transaction, 'modifierGroups', id, version)
  await editor.transaction
    .updateTable('modifierGroups')
    .set(columns)
    .where('id', '=', id)
    .execute()
  await replaceOptions(editor, id, options)
}
