export const MULTIPART_HEADERS = {
  'Content-Type': 'multipart/form-data; boundary=test-boundary',
};
export const PART_HEADER =
  '--test-boundary\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\n\r\n';
export const CLOSING_BOUNDARY = '\r\n--test-boundary--\r\n';
