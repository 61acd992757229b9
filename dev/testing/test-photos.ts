import sharp from 'sharp';

/** The EXIF orientation of a photo taken with the phone upright. */
const ROTATED_90_DEGREES = 6;

/** A JPEG as a phone's camera writes it: stored sideways, with a rotation tag and GPS tags. */
export async function createCameraPhoto(width = 400, height = 300) {
  const buffer = await sharp({ create: { width, height, channels: 3, background: 'teal' } })
    .withMetadata({ orientation: ROTATED_90_DEGREES })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
    .jpeg()
    .toBuffer();
  return { buffer, dataUri: `data:image/jpeg;base64,${buffer.toString('base64')}` };
}

export async function inspectImage(dataUri: string) {
  const bytes = Buffer.from(dataUri.slice(dataUri.indexOf(',') + 1), 'base64');
  const { format, width, height, exif } = await sharp(bytes).metadata();
  return { format, width, height, hasExif: exif !== undefined };
}
