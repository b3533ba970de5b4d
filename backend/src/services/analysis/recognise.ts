import { Refusal } from '../../errors';
import type { Context } from '../context';
import { startPictureProcess, type PictureProcess } from '../pictures/process';
import type { Recogniser, Recognition } from '../pictures/recognition';
import { referencesInUse } from '../references';

export const startRecognition = ({ config }: Context): PictureProcess =>
  startPictureProcess({ cacheDir: config.featureCacheDir, threads: config.analysisThreads });

/** Reads a photo with the organisation's reference pictures as they are now. */
export async function recognisePhoto(
  ctx: Context,
  recogniser: Recogniser,
  orgId: string,
  file: string,
): Promise<Recognition> {
  const references = await referencesInUse(ctx, orgId);
  // Apart from the photo, so that a large new catalogue does not run into the photo's time limit.
  await recogniser.prepare(references).catch((error) => {
    // A bad reference picture is no fault of this photo.
    throw error instanceof Refusal ? new Error(`A reference picture: ${error.message}`) : error;
  });
  return recogniser.recognise(file, references);
}
