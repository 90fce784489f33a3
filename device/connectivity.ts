export interface Connectivity {
  /**
   * Reports the system's view of the network, `null` while it is unknown. It is
   * a hint only: an answer from the API outranks it.
   */
  subscribe(listener: (connected: boolean | null) => void): () => void;
}
