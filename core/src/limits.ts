const MB = 1024 * 1024;

/** Limits that the app and the server both enforce. */
export const LIMITS = {
  videoSeconds: 20,
  voiceSeconds: 60,
  /** A photo with a shorter long edge is flagged `low_resolution`. */
  photoLongEdgePx: 3000,
  fileBytes: { photo: 40 * MB, video: 200 * MB, voice: 10 * MB, text: 64 * 1024 },
  chatCharacters: 500,
  passwordCharacters: { min: 10, max: 200 },
} as const;
