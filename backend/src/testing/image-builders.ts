import sharp, { type Sharp } from 'sharp';

export function drawImage({
  width = 64,
  height = 48,
  background = '#448aff',
}: { width?: number; height?: number; background?: string } = {}): Sharp {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function buildJpeg(): Promise<Buffer> {
  return drawImage().jpeg().toBuffer();
}
