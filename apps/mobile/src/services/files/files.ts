export interface OutgoingFile {
  name: string;
  mediaType: string;
  /** Text comes in pieces, so that a long history is never one string. */
  content: Uint8Array<ArrayBuffer> | AsyncIterable<string>;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
}

/** What enters and leaves the app as a file or as text. */
export interface Files {
  /** Without one, a file is downloaded and text goes to the clipboard. */
  hasShareSheet: boolean;
  /** Null if the user backs out. */
  pick(): Promise<PickedFile | null>;
  /** Nothing leaves the app if the content fails part way. */
  share(file: OutgoingFile): Promise<void>;
  shareText(text: string): Promise<void>;
}
