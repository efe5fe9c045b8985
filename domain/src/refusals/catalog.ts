export const CATALOG_REFUSALS = {
  unsupportedPicture: 400,
  staleVersion: 409,
  locationNameTaken: 409,
  categoryNameTaken: 409,
  categoryArchived: 409,
  pictureTooLarge: 413,
} as const
