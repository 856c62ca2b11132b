import sharp from 'sharp';

/** In the shape that Playwright's file chooser takes. */
export type PhotoFile = {
  name: string;
  mimeType: string;
  buffer: Buffer<ArrayBuffer>;
};

/** A plain drawn bedroom, in a different colour for each index. */
export async function drawPhoto(index = 0): Promise<PhotoFile> {
  const hue = (200 + index * 67) % 360;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">
    <rect width="1200" height="800" fill="hsl(${hue},30%,80%)"/>
    <rect y="620" width="1200" height="180" fill="#c9a277"/>
    <rect x="820" y="130" width="260" height="320" fill="#dff1fb" stroke="#fff" stroke-width="18"/>
    <rect x="160" y="360" width="540" height="200" rx="30" fill="#fff"/>
    <rect x="130" y="490" width="600" height="210" rx="30" fill="hsl(${hue},45%,40%)"/>
  </svg>`;
  const jpeg = await sharp(Buffer.from(drawing)).jpeg().toBuffer();
  return {
    name: `room-${index + 1}.jpg`,
    mimeType: 'image/jpeg',
    buffer: Buffer.from(jpeg),
  };
}
