export interface Links {
  /** Tells the handler each link that opens the app, the one that launched it included. */
  onOpen(handler: (url: string) => void): () => void;
  openInBrowser(url: string): Promise<void>;
  /** Hands the link to whichever app owns it, such as the maps app. */
  openInOtherApp(url: string): Promise<void>;
  openSettings(): Promise<void>;
}
