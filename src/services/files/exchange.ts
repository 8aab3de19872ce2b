export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  text: string;
}

/** How a file leaves or enters the app: always by the user's own hand. */
export interface FileExchange {
  /**
   * True once the file is saved or sent, false if the user cancels. Nothing may be held up for the answer: iOS gives
   * none when a share is cancelled at its second step.
   */
  save(file: OutgoingFile): Promise<boolean>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking leave in the app's cache. */
  removeCopies(): Promise<void>;
}
