import { createPersistedStore } from './createPersistedStore';
import { omitKey } from '../lib/objects';

/** The local path of each thumbnail that is stored for offline use. */
export function createThumbnailsStore(files) {
  return createPersistedStore({
    files,
    name: 'thumbnails',
    initialState: { pathsByThumbnailKey: {} },
    createActions: (set) => ({
      addThumbnail: (thumbnailKey, localPath) =>
        set((state) => ({
          pathsByThumbnailKey: { ...state.pathsByThumbnailKey, [thumbnailKey]: localPath },
        })),
      removeThumbnail: (thumbnailKey) =>
        set((state) => ({ pathsByThumbnailKey: omitKey(state.pathsByThumbnailKey, thumbnailKey) })),
    }),
  });
}
