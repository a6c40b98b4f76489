export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Opens it in the app for its type. With no such app, it goes to the share sheet. */
  openFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
  /** Removes the app's own copy of every file that it has shared. */
  clearCache(): Promise<void>;
}
