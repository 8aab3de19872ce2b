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

/** Folders that the app may keep using. Each folder and file is known by its URI. */
export interface Folders {
  /** Null when the user cancels. */
  pick(): Promise<string | null>;
  exists(folder: string): Promise<boolean>;
  /** Always a new file, since writing over one may not truncate it. One that fails is removed again. */
  create(folder: string, file: OutgoingFile): Promise<string>;
  read(file: string): Promise<string>;
  remove(file: string): Promise<void>;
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
  /** Android alone: on iOS, access to a picked folder ends with the process. */
  folders?: Folders;
  /** Removes the copies that sharing and picking leave in the app's cache. */
  removeCopies(): Promise<void>;
}
