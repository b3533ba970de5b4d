export type PhotoErrorCode = 'unreadable' | 'too_large' | 'no_shelf';

/** A photo that cannot be analysed. The message is written for the person who took it. */
export class PhotoError extends Error {
  override readonly name = 'PhotoError';

  constructor(
    readonly code: PhotoErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export const damagedPhoto = (cause?: unknown): PhotoError =>
  new PhotoError('unreadable', 'The photo is damaged or incomplete.', { cause });
