import assert from 'node:assert/strict';
import { startTestApp } from '../../testing/testApp.js';

const FIELDS = {
  questions: { text: 'What does the second line of this prescription say?' },
  answers: { text: 'It reads as amoxicillin, three times a day.' },
  facilities: { name: 'Al Amal Pharmacy', type: 'pharmacy', city: 'Aden', phone: '771234567' },
  jobs: { kind: 'vacancy', title: 'Night pharmacist', city: 'Taiz', body: 'Five nights a week.', contact: '771234567' },
  applications: { message: 'I have worked nights for three years.' },
};

export const SECTION_NAMES = Object.keys(FIELDS);

/** A valid body for a new post. A reply without a post to reply to gets one by `other`. */
export async function bodyFor(call, section, { other, ...fields } = {}) {
  const body = { ...FIELDS[section], ...fields };
  if (section === 'answers') body.questionId ??= (await addPost(call, other, 'questions')).id;
  if (section === 'applications') body.jobId ??= (await addPost(call, other, 'jobs')).id;
  return body;
}

export async function addPost(call, as, section, fields) {
  const { status, body } = await call('POST', `/${section}`, { as, body: await bodyFor(call, section, fields) });
  assert.equal(status, 201, body.message);
  return body;
}

/** The test app with an author, another member, a stranger and a moderator. */
export async function startCommunity(t) {
  const server = await startTestApp(t);
  const { call, addUser } = server;
  const [author, other, stranger, moderator] = await Promise.all([
    addUser({ displayName: 'Author' }),
    addUser({ displayName: 'Other' }),
    addUser({ displayName: 'Stranger' }),
    addUser({ role: 'moderator' }),
  ]);
  return {
    ...server,
    author,
    other,
    stranger,
    moderator,
    add: (as, section, fields) => addPost(call, as, section, { other, ...fields }),
    listed: async (as, url) => (await call('GET', url, { as })).body.items.map((post) => post.id),
    review: (id, body) => call('PATCH', `/staff/facilities/${id}`, { as: moderator, body }),
    hide: (id, hidden = true) => call('PATCH', `/staff/posts/${id}`, { as: moderator, body: { hidden } }),
  };
}
