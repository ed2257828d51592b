export interface OutgoingFile {
  name: string;
  mediaType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

export interface PickedFile {
  name: string;
  /** In bytes, known before the file is read. */
  size: number;
  read(): Promise<Uint8Array>;
}

/** What enters and leaves the app as a file or as text. */
export interface Files {
  /** Null if the user backs out. */
  pick(): Promise<PickedFile | null>;
  /** The share sheet on a phone, a download in a browser. */
  share(file: OutgoingFile): Promise<void>;
}
