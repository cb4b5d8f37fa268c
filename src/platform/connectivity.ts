export interface Connectivity {
  /** Reports the current state soon after the call, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
