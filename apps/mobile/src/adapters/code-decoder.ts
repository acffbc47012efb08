export function prepareCodeDecoder(): void {
  // A phone's decoder is part of the app.
}
