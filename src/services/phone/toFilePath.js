/** Native pickers give percent-encoded URIs, which the file and PDF libraries do not decode. */
export const toFilePath = uri => decodeURIComponent(uri.replace('file://', ''));
