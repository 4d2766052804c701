import { useMutation, useQueryClient } from '@tanstack/react-query';
import { mediaRefusals } from '@traction/core/api/media';
import {
  recordRefusals,
  recordRoutes,
  type RecordInput,
  type SkillRecord,
} from '@traction/core/api/records';
import { RefusalError } from '@traction/core/refusal';
import { MAX_PENDING_RECORDS } from '@traction/core/skills/recordLimits';
import { useEffect, useRef, useState } from 'react';
import { useAuth } from '../context/AuthContext';
import type { PickedMedia } from '../services/mediaPicker';
import { matchesRefusal } from './errors';
import { buildQueryKey, invalidateRoutes } from './hooks';
import { useUploadMedia } from './media';
import { RECORD_ROUTES } from './records';

// Progress reaches 1 only when the server accepts the upload, so a stalled one can be cancelled.
const MAX_UNCONFIRMED_PROGRESS = 0.99;

interface RecordDraft extends Omit<RecordInput, 'mediaId'> {
  video: PickedMedia;
}

export interface RecordSubmission {
  /** The fraction of the video that is uploaded, or null when no submission is running. */
  progress: number | null;
  error: Error | null;
  record: SkillRecord | undefined;
  submitRecord(draft: RecordDraft): void;
  cancelSubmission(): void;
}

/** Uploads a video and creates its record. A retry reuses an upload that has completed. */
export function useRecordSubmission(): RecordSubmission {
  const { api } = useAuth();
  const queryClient = useQueryClient();
  const uploadMedia = useUploadMedia();
  const [progress, setProgress] = useState(0);
  const [mediaIdsByVideo] = useState(() => new WeakMap<PickedMedia, string>());
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function assertBelowPendingLimit(signal: AbortSignal): Promise<void> {
    const { pendingCount } = await api.call(
      recordRoutes.listOwnRecords,
      { query: { limit: 1 } },
      signal,
    );
    if (pendingCount >= MAX_PENDING_RECORDS) throw new RefusalError(recordRefusals.tooManyPending);
  }

  async function uploadVideo(video: PickedMedia, signal: AbortSignal): Promise<string> {
    setProgress(0);
    await assertBelowPendingLimit(signal);
    const mediaId = await uploadMedia(video, {
      onProgress: fraction => setProgress(Math.min(fraction, MAX_UNCONFIRMED_PROGRESS)),
      signal,
    });
    mediaIdsByVideo.set(video, mediaId);
    return mediaId;
  }

  async function createRecord({ video, ...fields }: RecordDraft, signal: AbortSignal) {
    const mediaId = mediaIdsByVideo.get(video) ?? (await uploadVideo(video, signal));
    setProgress(1);
    return api.call(recordRoutes.submitRecord, { body: { ...fields, mediaId } });
  }

  const mutation = useMutation({
    async mutationFn(draft: RecordDraft) {
      abortControllerRef.current = new AbortController();
      const { signal } = abortControllerRef.current;
      try {
        return await createRecord(draft, signal);
      } catch (error) {
        if (!matchesRefusal(error, mediaRefusals.uploadMissing)) throw error;
        mediaIdsByVideo.delete(draft.video);
        return createRecord(draft, signal);
      }
    },
    onSuccess(record) {
      queryClient.setQueryData(
        buildQueryKey(recordRoutes.getRecord, { params: { id: record.id } }),
        record,
      );
    },
    onSettled: () => invalidateRoutes(queryClient, RECORD_ROUTES),
  });

  return {
    progress: mutation.isPending ? progress : null,
    error: mutation.error,
    record: mutation.data,
    submitRecord: mutation.mutate,
    cancelSubmission() {
      abortControllerRef.current?.abort();
      mutation.reset();
    },
  };
}
