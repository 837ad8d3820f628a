import contentDisposition from 'content-disposition';

/** The Content-Disposition of a generated file, with an ASCII fallback for its name. */
export function formatAttachmentHeader(fileName: string): string {
  return contentDisposition(fileName, {
    fallback: fileName.replace(/[^ -~]/g, '_'),
  });
}
