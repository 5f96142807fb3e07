import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// About 10 seconds at 50 kbit/s, so that one photo goes up a 2G line before the call times out.
const TARGET_BYTES = 64_000;

/** The longer side and the JPEG quality. Quality falls first, since handwriting needs the pixels more. */
const STEPS = [
  [1280, 0.6],
  [1280, 0.35],
  [1024, 0.3],
  [800, 0.3],
  [560, 0.25],
];

const render = (source, size) => {
  const context = ImageManipulator.manipulate(source);
  return (size ? context.resize(size) : context).renderAsync().finally(() => context.release());
};

/** The base64 of the best JPEG of a picture that is small enough to upload. */
export async function shrink(uri) {
  let image = await render(uri);
  let base64;
  for (const [side, compress] of STEPS) {
    if (Math.max(image.width, image.height) > side) {
      const larger = image;
      image = await render(larger, larger.width > larger.height ? { width: side } : { height: side });
      larger.release();
    }
    ({ base64 } = await image.saveAsync({ base64: true, compress, format: SaveFormat.JPEG }));
    if ((base64.length * 3) / 4 <= TARGET_BYTES) break;
  }
  image.release();
  return base64;
}
