type PhotoSource = 'camera' | 'library';

interface Upload {
  uri: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export interface Photos {
  /** Local JPEGs, already resized for upload. Empty when the owner cancels. */
  pick(source: PhotoSource, limit: number): Promise<string[] | 'denied'>;
  /** Posts the photo as the multipart field `file`. Rejects only when no reply comes. */
  upload(upload: Upload): Promise<{ status: number; body: string }>;
  /** Removes every photo that the app has downloaded or picked. */
  clearCache(): Promise<void>;
}
