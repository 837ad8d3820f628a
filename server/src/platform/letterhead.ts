/** The studio at the top of a mail or a PDF. */
export interface Letterhead {
  name: string;
  logo: { png: Buffer; width: number; height: number } | null;
}
