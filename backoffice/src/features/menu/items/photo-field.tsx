import {
  MAX_PICTURE_BYTES,
  PICTURE_MEDIA_TYPES,
  PICTURE_REQUIREMENTS,
  PICTURE_TOO_LARGE_MESSAGE,
  PICTURE_UNREADABLE_MESSAGE,
} from '@second-steep/domain/contracts/staff/picture'
import { type ChangeEvent, type DragEvent, useRef, useState } from 'react'
import { useWatch } from 'react-hook-form'
import {
  IoCameraOutline,
  IoImageOutline,
  IoTrashOutline,
} from 'react-icons/io5'

import { Button, IconButton } from '../../../components/button'
import { FieldMessage } from '../../../components/fields'
import type { ItemForm } from './item-form'

function findPhotoError({ type, size }: File): string | undefined {
  if (!PICTURE_MEDIA_TYPES.includes(type)) return PICTURE_UNREADABLE_MESSAGE
  if (size > MAX_PICTURE_BYTES) return PICTURE_TOO_LARGE_MESSAGE
}

/** Holds the chosen file in the form; it is uploaded when the item is saved. */
export function PhotoField({
  form,
  savedUrl,
}: {
  form: ItemForm
  savedUrl: string | null | undefined
}) {
  const inputRef = useRef<HTMLInputElement>(null)
  const [objectUrl, setObjectUrl] = useState<string>()
  const [error, setError] = useState<string>()
  const pictureId = useWatch({ control: form.control, name: 'pictureId' })
  const previewUrl = objectUrl ?? (pictureId ? savedUrl : null)

  function setPhoto(file: File | null, errorMessage?: string) {
    form.setValue('photo', file, { shouldDirty: true })
    setObjectUrl(file ? URL.createObjectURL(file) : undefined)
    setError(errorMessage)
  }

  function selectFile(file: File | undefined) {
    if (!file) return
    const errorMessage = findPhotoError(file)
    if (errorMessage) setError(errorMessage)
    else setPhoto(file)
  }

  function handleChange({ target }: ChangeEvent<HTMLInputElement>) {
    selectFile(target.files?.[0])
    // Otherwise choosing the same file again fires no change event.
    target.value = ''
  }

  function handleDrop(event: DragEvent) {
    event.preventDefault()
    selectFile(event.dataTransfer.files[0])
  }

  function removePhoto() {
    setPhoto(null)
    form.setValue('pictureId', null, { shouldDirty: true })
  }

  return (
    <div
      className="w-56"
      onDragOver={(event) => event.preventDefault()}
      onDrop={handleDrop}
    >
      <div className="grid aspect-square place-items-center overflow-hidden rounded-card bg-fill text-muted">
        {previewUrl ? (
          <img
            src={previewUrl}
            alt="The item as customers see it"
            className="size-56 object-cover"
            onLoad={() => objectUrl && URL.revokeObjectURL(objectUrl)}
            onError={() =>
              objectUrl && setPhoto(null, PICTURE_UNREADABLE_MESSAGE)
            }
          />
        ) : (
          <span className="flex flex-col items-center gap-2 text-sm">
            <IoImageOutline aria-hidden size={36} />
            Drop a photo here
          </span>
        )}
      </div>
      <div className="mt-2 flex gap-1">
        <Button
          variant="secondary"
          icon={IoCameraOutline}
          className="flex-1"
          onClick={() => inputRef.current?.click()}
        >
          {previewUrl ? 'Change photo' : 'Choose photo'}
        </Button>
        {previewUrl && (
          <IconButton
            icon={IoTrashOutline}
            label="Remove photo"
            onClick={removePhoto}
          />
        )}
      </div>
      <input
        ref={inputRef}
        type="file"
        hidden
        accept={PICTURE_MEDIA_TYPES.join()}
        onChange={handleChange}
      />
      <FieldMessage
        hint={previewUrl ? undefined : PICTURE_REQUIREMENTS}
        error={error}
      />
    </div>
  )
}
