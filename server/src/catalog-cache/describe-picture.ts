import type { Picture } from '@second-steep/domain/contracts/staff/picture'

export function describePicture(
  id: string,
  imageColor: string,
): Omit<Picture, 'id'> {
  return {
    imageUrl: `/pictures/${id}/detail.webp`,
    thumbnailUrl: `/pictures/${id}/thumbnail.webp`,
    imageColor,
  }
}
