export interface PickedFile {
  name: string;
  size: number;
  read(): Promise<Uint8Array>;
}

/** How a file leaves or enters the app: always by the user's own hand. */
export interface FileExchange {
  shareCsv(name: string, text: string): Promise<void>;
  /** Null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking leave in the app's cache. */
  removeCopies(): Promise<void>;
}
