import { photoIdOf } from '@drug-directory/core/community';
import { addPost } from '../../community/testing/posts.js';
import { addPhoto, asUpload, plainImage } from './images.js';

// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
export default {
  'POST /photos': {
    statuses: [401, 201, 201, 201, 201, 201, 201],
    request: async () => asUpload(await plainImage().jpeg().toBuffer()),
  },
  'GET /photos/{id}': {
    statuses: [401, 200, 200, 200, 200, 200, 200],
    async request({ call, userOf }) {
      const author = await userOf('free');
      const url = await addPhoto(call, author);
      await addPost(call, author, 'questions', { photoUrls: [url] });
      return { params: { id: photoIdOf(url) } };
    },
  },
};
