import type { Job } from '../../jobs/job';
import { createPreviews } from './create-previews';
import { getPreviewKey } from './stored-previews';

/** Renders a new pack's previews before its first reader asks for them. */
export const previewJob: Job<{ pack_id: string }> = {
  name: 'create_previews',
  async run(dependencies, { pack_id: packId }) {
    const photos = await dependencies.database
      .selectFrom('captures')
      .select('index')
      .where('pack_id', '=', packId)
      .where('mime', '=', 'image/jpeg')
      .orderBy('index')
      .execute();
    for (const { index } of photos) {
      const storedSize = await dependencies.storage.getSize(getPreviewKey(packId, index, 'thumbnail'));
      if (storedSize === null) await createPreviews(dependencies, packId, index);
    }
  },
};
