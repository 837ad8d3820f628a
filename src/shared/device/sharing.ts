export interface SharingServices {
  /** Opens the system share sheet, which does not tell whether anything was sent. Absent where there is none. */
  shareLink?(link: { title: string; url: string }): Promise<void>;
}
