import sharp from 'sharp';
import { expect, test } from 'vitest';
import { fileForm } from '../../../test/client';
import { startTestServer } from '../../../test/server';

const { newClub } = await startTestServer();
const club = await newClub();
const [author, mate, stranger] = [await club.join(), await club.join(), (await newClub()).admin];

const located = await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'teal' } })
  .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 16/1 0/1' } })
  .jpeg()
  .toBuffer();
const upload = async () => (await author.post('/media', fileForm({ kind: 'photo' }, 'lake.jpg', located))).key;
const postWith = (photoKeys) => author.post(`/clubs/${club.id}/posts`, { type: 'post', text: '', photoKeys });
const statusFor = (user, key) => user.status('GET', `/media/${key}`);

test('a photo is seen by those who see its post, without its location', async () => {
  const key = await upload();
  expect(await statusFor(mate, key)).toBe(403);
  const post = await postWith([key]);
  for (const [size, width] of [
    ['full', 1600],
    ['thumbnail', 640],
  ]) {
    const metadata = await sharp((await mate.send('GET', `/media/${key}?size=${size}`)).bytes).metadata();
    expect([metadata.width, metadata.exif]).toEqual([width, undefined]);
  }
  expect(await statusFor(stranger, key)).toBe(403);
  await club.admin.patch(`/posts/${post.id}`, { hidden: true });
  expect([await statusFor(mate, key), await statusFor(club.admin, key)]).toEqual([403, 200]);
});

test('a reply’s photo is hidden with the reply', async () => {
  const [post, key] = [await postWith([await upload()]), await upload()];
  const reply = await author.post(`/posts/${post.id}/replies`, { text: 'And this', photoKeys: [key] });
  expect([(await mate.get(`/posts/${post.id}`)).photoKeys, await statusFor(mate, key)]).toEqual([post.photoKeys, 200]);
  await club.admin.patch(`/replies/${reply.id}`, { hidden: true });
  expect(await statusFor(mate, key)).toBe(403);
});

test('only its uploader attaches a photo', async () => {
  const body = { type: 'post', text: 'Not mine', photoKeys: [await upload()] };
  expect(await mate.status('POST', `/clubs/${club.id}/posts`, body)).toBe(403);
  expect((await mate.list(`/clubs/${club.id}/feed`)).map(({ text }) => text)).not.toContain('Not mine');
});

test('a photo is deleted once nothing shows it', async () => {
  const [dropped, shared, kept] = [await upload(), await upload(), await upload()];
  const post = await postWith([dropped, shared, kept]);
  await postWith([shared]);
  expect((await author.patch(`/posts/${post.id}`, { photoKeys: [kept, shared] })).photoKeys).toEqual([kept, shared]);
  expect([await statusFor(author, dropped), await statusFor(mate, kept)]).toEqual([404, 200]);
  await author.delete(`/posts/${post.id}`);
  expect([await statusFor(author, kept), await statusFor(mate, shared)]).toEqual([404, 200]);
});
