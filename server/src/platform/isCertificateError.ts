/** Whether `code` is one of Node's for a TLS certificate that could not be verified. */
export function isCertificateError(code: string | undefined): boolean {
  return /CERT|UNABLE_TO_VERIFY/.test(code ?? '');
}
