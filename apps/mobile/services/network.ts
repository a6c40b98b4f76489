export interface Connectivity {
  /** Tells the handler soon after subscribing and at every change. Returns how to stop. */
  onChange(handler: (isOnline: boolean) => void): () => void;
}

export type OpenSocket = (url: string, token: string) => WebSocket;
