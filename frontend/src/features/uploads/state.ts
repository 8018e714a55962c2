import type { Uploaded } from '@club/core/contract/media';
import type { TrainingSport } from '@club/core/training/sports';
import { create } from 'zustand';
import type { LocalFile } from '@/platform/types';

export interface UploadResult {
  id: string;
  fileName: string;
  answer: Uploaded;
}

interface UploadState {
  /** What the server made of the files sent since the app was opened, newest first. */
  results: UploadResult[];
  /** For files that name no sport. */
  sport: TrainingSport | null;
  /** Chosen for import, and not yet sent. */
  archive: LocalFile | null;
}

export const useUploadState = create<UploadState>(() => ({ results: [], sport: null, archive: null }));
