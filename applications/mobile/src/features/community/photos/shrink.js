import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Handwriting needs the pixels, so a large photo loses quality and never size. The server keeps no more than this.
const LONGER_SIDE = 1280;
const QUALITIES = [0.6, 0.4];
// About 25 seconds at 50 kbit/s.
const TARGET_BYTES = 150_000;

const render = (source, size) => {
  const context = ImageManipulator.manipulate(source);
  return (size ? context.resize(size) : context).renderAsync().finally(() => context.release());
};

async function fitted(uri) {
  const whole = await render(uri);
  if (Math.max(whole.width, whole.height) <= LONGER_SIDE) return whole;
  const size = whole.width > whole.height ? { width: LONGER_SIDE } : { height: LONGER_SIDE };
  return render(whole, size).finally(() => whole.release());
}

/** The base64 of a JPEG that is small enough for a slow line, and can still be read. */
export async function shrink(uri) {
  const image = await fitted(uri);
  let base64;
  for (const compress of QUALITIES) {
    ({ base64 } = await image.saveAsync({ base64: true, compress, format: SaveFormat.JPEG }));
    if ((base64.length * 3) / 4 <= TARGET_BYTES) break;
  }
  image.release();
  return base64;
}
