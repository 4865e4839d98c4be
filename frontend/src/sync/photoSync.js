import { isAccessError, isUnreachableError } from '../services/api/ApiError';
import { createRetryTimer } from './backoff';

/** `not_found` means that another device has pushed a record and has yet to upload its photo. */
function isExpectedError(error) {
  return (
    isUnreachableError(error) || isAccessError(error) || ['not_found', 'rate_limited'].includes(error.code)
  );
}

/**
 * Uploads and downloads the photos of `businessStore`, one at a time. Call `syncPhotos` after each sync cycle.
 * Failed transfers are retried through `requestCycle`, so the sync engine alone handles connectivity and access.
 */
export function createPhotoSync({ api, photoFiles }, { token, businessStore, requestCycle }) {
  const { businessId, photos } = businessStore;
  const retryTimer = createRetryTimer(requestCycle);
  let isRunning = false;
  let isStopped = false;

  function logFailure(error) {
    if (!isStopped && !isExpectedError(error)) {
      console.warn('photo sync failed', error);
    }
  }

  async function transferPhoto(photoId) {
    const uri = photos.getUri(photoId);
    if (uri) {
      await api.uploadPhoto(token, { businessId, photoId, file: await photoFiles.getFormFile(uri) });
      await photos.markUploaded(photoId);
    } else {
      await photos.saveFile(photoId, await api.downloadPhoto(token, photoId));
    }
  }

  /** Tries each photo once, including those saved meanwhile, and resolves to the count of failures. */
  async function transferPhotos() {
    const failedIds = new Set();
    const findNextId = () => photos.listUnsyncedIds().find((photoId) => !failedIds.has(photoId));
    for (let photoId = findNextId(); photoId && !isStopped; photoId = findNextId()) {
      try {
        await transferPhoto(photoId);
      } catch (error) {
        failedIds.add(photoId);
        logFailure(error);
      }
    }
    return failedIds.size;
  }

  /** Never rejects. */
  async function syncPhotos() {
    if (isRunning || isStopped) {
      return;
    }
    isRunning = true;
    await photos.deleteUnreferenced({ shouldKeepDrafts: true }).catch(logFailure);
    const failureCount = await transferPhotos();
    isRunning = false;
    if (failureCount > 0 && !isStopped) {
      retryTimer.schedule();
    } else {
      retryTimer.reset();
    }
  }

  function stop() {
    isStopped = true;
    retryTimer.reset();
  }

  return { syncPhotos, stop };
}
