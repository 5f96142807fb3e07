import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_PHOTO_BYTES, photoIdOf } from '@drug-directory/core/community';
import sharp from 'sharp';
import { bodyFor, startCommunity } from '../community/testing/posts.js';
import { daysFromNow } from '../testing/helpers.js';
import { addPhoto, asUpload, plainImage } from './testing/images.js';

async function start(t) {
  const server = await startCommunity(t);
  const { db, call, author } = server;
  return {
    ...server,
    upload: (bytes, query = '') => call('POST', `/photos${query}`, { as: author, ...asUpload(bytes) }),
    fetchPhoto: (as, url) => call('GET', `/photos/${photoIdOf(url)}`, { as }),
    stored: async () => (await db.selectFrom('photos').select('id').execute()).length,
  };
}

test('no GPS tag or other metadata survives, and the photo comes out upright and small', async (t) => {
  const { upload, fetchPhoto, author } = await start(t);
  const tagged = await plainImage(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD0: { Make: 'Secret phone' },
      IFD3: { GPSLatitude: '15/1 21/1 0/1', GPSMapDatum: 'Secret place' },
    })
    .jpeg()
    .toBuffer();
  assert.ok(tagged.includes('Secret place'));

  const { body: jpeg, headers } = await fetchPhoto(
    author,
    (await upload(Buffer.concat([tagged, Buffer.from('Secret tail')]))).body.url,
  );
  const { format, width, height, exif, xmp, iptc } = await sharp(jpeg).metadata();
  assert.deepEqual([format, width, height], ['jpeg', 640, 1280]);
  assert.equal(exif ?? xmp ?? iptc, undefined);
  assert.equal(jpeg.includes('Secret'), false);
  assert.deepEqual([headers['content-type'], headers['cache-control']], ['image/jpeg', 'private, no-store']);
});

test('an oversized or false image is refused with its cause', async (t) => {
  const { upload, stored } = await start(t);
  const jpeg = await plainImage(800, 600).jpeg().toBuffer();
  const padded = (size) => Buffer.concat([jpeg], size);
  const refused = [
    [padded(MAX_PHOTO_BYTES + 1), 413, /larger than 5 MB/],
    [await plainImage(5001, 5000).png().toBuffer(), 422, /more than 25 megapixels/],
    [Buffer.from('<html>A page</html>'), 422, /not a whole JPEG/],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 422, /not a whole JPEG/],
    [jpeg.subarray(0, jpeg.length / 2), 422, /not a whole JPEG/],
    [Buffer.alloc(0), 422, /not a whole JPEG/],
    [undefined, 422, /not a whole JPEG/],
  ];
  for (const [bytes, status, cause] of refused) {
    const answer = await upload(bytes);
    assert.equal(answer.status, status);
    assert.match(answer.body.message, cause);
  }
  assert.equal(await stored(), 0);

  for (const bytes of [
    padded(MAX_PHOTO_BYTES),
    await plainImage().png().toBuffer(),
    await plainImage().webp().toBuffer(),
  ]) {
    assert.equal((await upload(bytes)).status, 201);
  }
});

test('a CV goes to its applicant and the poster, and to no stranger or moderator', async (t) => {
  const { call, add, fetchPhoto, author, other, stranger, moderator } = await start(t);
  const cvPhotoUrl = await addPhoto(call, author);
  const statuses = () =>
    Promise.all(
      [author, other, stranger, moderator, undefined].map(async (as) => (await fetchPhoto(as, cvPhotoUrl)).status),
    );
  assert.deepEqual(await statuses(), [200, 404, 404, 404, 401]);
  await add(author, 'applications', { cvPhotoUrl });
  assert.deepEqual(await statuses(), [200, 200, 404, 404, 401]);

  for (const as of [other, author]) {
    const body = await bodyFor(call, 'questions', { photoUrls: [cvPhotoUrl] });
    assert.equal((await call('POST', '/questions', { as, body })).body.code, 'photo_missing');
  }
  assert.deepEqual((await call('GET', '/questions')).body.items, []);
});

test("a question takes three of the server's photos, which are hidden with it", async (t) => {
  const { call, add, hide, fetchPhoto, author, stranger } = await start(t);
  const urls = await Promise.all([1, 2, 3, 4].map(() => addPhoto(call, author)));
  for (const photoUrls of [urls, ['https://example.com/a.jpg']]) {
    const body = await bodyFor(call, 'questions', { photoUrls });
    assert.equal((await call('POST', '/questions', { as: author, body })).body.code, 'invalid');
  }
  const { id, photoUrls } = await add(author, 'questions', { photoUrls: urls.slice(1) });
  assert.deepEqual(photoUrls, urls.slice(1));
  assert.equal((await fetchPhoto(stranger, urls[1])).status, 200);
  await hide(id);
  assert.equal((await fetchPhoto(stranger, urls[1])).status, 404);
});

test('photos go when they are edited out, and with their post, its parent or their user', async (t) => {
  const { db, call, add, stored, author, other } = await start(t);
  const [kept, dropped, cvPhotoUrl] = await Promise.all([1, 2, 3].map(() => addPhoto(call, author)));
  const { id } = await add(author, 'questions', { photoUrls: [kept, dropped] });
  const { jobId } = await add(author, 'applications', { cvPhotoUrl });

  await call('PATCH', `/questions/${id}`, { as: author, body: { text: 'Only the text changes.' } });
  assert.equal(await stored(), 3);
  await call('PATCH', `/questions/${id}`, { as: author, body: { photoUrls: [kept] } });
  assert.equal(await stored(), 2);
  await call('DELETE', `/jobs/${jobId}`, { as: other });
  assert.equal(await stored(), 1);
  await call('DELETE', `/questions/${id}`, { as: author });
  assert.equal(await stored(), 0);

  await add(author, 'questions', { photoUrls: [await addPhoto(call, author)] });
  await addPhoto(call, author);
  await db.deleteFrom('users').where('id', '=', author.id).execute();
  assert.equal(await stored(), 0);
  assert.deepEqual((await call('GET', '/questions')).body.items, []);
});

test('a repeated upload is stored once, and one that no post took goes after a day', async (t) => {
  const { db, call, add, upload, fetchPhoto, stored, author } = await start(t);
  const [jpeg, query] = [await plainImage().jpeg().toBuffer(), `?id=${randomUUID()}`];
  const [first, second] = await Promise.all([upload(jpeg, query), upload(jpeg, query)]);
  assert.deepEqual([second.body, await stored()], [first.body, 1]);

  const posted = await addPhoto(call, author);
  await add(author, 'questions', { photoUrls: [posted] });
  await db
    .updateTable('photos')
    .set({ createdAt: daysFromNow(-2) })
    .execute();
  await addPhoto(call, author);
  assert.equal((await fetchPhoto(author, first.body.url)).status, 404);
  assert.equal((await fetchPhoto(author, posted)).status, 200);
});
