import type { Collection } from '../../api/records'

interface RecordLabels {
  addTitle: string
  submitLabel: string
  archiveEffect: string
}

export const RECORD_LABELS: Record<Collection, RecordLabels> = {
  items: {
    addTitle: 'Add an item',
    submitLabel: 'Save item',
    archiveEffect: 'It leaves the menu at every location.',
  },
  categories: {
    addTitle: 'Add a category',
    submitLabel: 'Save category',
    archiveEffect: 'It leaves the menu at every location, with all its items.',
  },
  'modifier-groups': {
    addTitle: 'Add an option group',
    submitLabel: 'Save group',
    archiveEffect: 'Its options are no longer offered on any item.',
  },
  locations: {
    addTitle: 'Add a location',
    submitLabel: 'Save location',
    archiveEffect:
      'Customers no longer see it, and their bags move to another location.',
  },
}
