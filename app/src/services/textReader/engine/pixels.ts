/** RGBA, as `ImageData` holds it. */
export interface Pixels {
  data: Uint8ClampedArray;
  width: number;
  height: number;
}

export function draw(photo: ImageBitmap, width: number, height: number, transform: DOMMatrix): Pixels {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;
  context.fillStyle = 'grey';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.setTransform(transform);
  context.drawImage(photo, 0, 0);
  return context.getImageData(0, 0, width, height);
}

/** The input of both PP-OCR models: a blue, a green and a red plane, each from -1 to 1. */
export function colourPlanes({ data, width, height }: Pixels): Float32Array {
  const area = width * height;
  const planes = new Float32Array(3 * area);
  for (let pixel = 0; pixel < area; pixel += 1) {
    for (let plane = 0; plane < 3; plane += 1) planes[plane * area + pixel] = data[4 * pixel + 2 - plane]! / 127.5 - 1;
  }
  return planes;
}

/** Dark print on white at full contrast, whatever the pack's colours. */
export function inkOnPaper({ data, width, height }: Pixels): Uint8ClampedArray {
  const greys = new Uint8ClampedArray(width * height).map(
    (_, pixel) => 0.3 * data[4 * pixel]! + 0.59 * data[4 * pixel + 1]! + 0.11 * data[4 * pixel + 2]!,
  );
  const average = (values: Uint8ClampedArray) => values.reduce((total, grey) => total + grey, 0) / values.length;
  const rows = (from: number, to: number) =>
    average(greys.subarray(Math.round(from * height) * width, Math.round(to * height) * width));
  // The middle rows of a line hold more ink than its edges.
  const lightPrint = rows(0.35, 0.65) > (rows(0, 0.2) + rows(0.8, 1)) / 2;

  const sorted = greys.slice().sort();
  const at = (share: number) => sorted[Math.floor((lightPrint ? 1 - share : share) * sorted.length)]!;
  const [ink, paper] = [at(0.02), at(0.8)];
  return greys.map((grey) => (255 * (grey - ink)) / (paper - ink || 1));
}
