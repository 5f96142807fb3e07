import { addPost, bodyFor, SECTION_NAMES } from './posts.js';

// Statuses: signed out, free, paid, expired, official of another agency, official, moderator.
const ANYONE = [200, 200, 200, 200, 200, 200, 200];
const members = (status) => [401, status, status, status, status, status, status];
const moderators = (status) => [401, 403, 403, 403, 403, 403, status];

const postBy = (authorOf, section, rest) => async (scene) => {
  const post = await addPost(scene.call, await authorOf(scene), section, { other: await scene.userOf('free') });
  return { params: { id: post.id }, ...rest };
};
const caller = ({ owner }) => owner;
const someone = ({ userOf }) => userOf('free');
const someUser = async (scene) => ({ params: { id: (await someone(scene)).id } });

const EDITS = {
  questions: { text: 'Is the first line legible?' },
  answers: { text: 'It may also be ampicillin.' },
  facilities: { name: 'Al Shifa Pharmacy' },
  jobs: { status: 'closed' },
  applications: { message: 'I can start next week.' },
};

const writeRows = (section) => ({
  [`POST /${section}`]: {
    statuses: members(201),
    request: async (scene) => ({ body: await bodyFor(scene.call, section, { other: await someone(scene) }) }),
  },
  [`PATCH /${section}/{id}`]: { statuses: members(200), request: postBy(caller, section, { body: EDITS[section] }) },
  [`DELETE /${section}/{id}`]: { statuses: members(204), request: postBy(caller, section) },
});

export default {
  ...Object.assign({}, ...SECTION_NAMES.map(writeRows)),
  'GET /questions': { statuses: ANYONE },
  'GET /questions/{id}': { statuses: ANYONE, request: postBy(someone, 'questions') },
  'GET /answers': {
    statuses: ANYONE,
    request: async (scene) => ({ query: { questionId: (await postBy(someone, 'questions')(scene)).params.id } }),
  },
  'GET /answers/{id}': { statuses: ANYONE, request: postBy(someone, 'answers') },
  'GET /facilities': { statuses: ANYONE, request: () => ({ query: { city: 'Aden', type: 'pharmacy' } }) },
  'GET /facilities/{id}': { statuses: [404, 404, 404, 404, 404, 404, 200], request: postBy(someone, 'facilities') },
  'GET /jobs': { statuses: ANYONE },
  'GET /jobs/{id}': { statuses: ANYONE, request: postBy(someone, 'jobs') },
  'GET /applications': { statuses: members(200) },
  'GET /applications/{id}': { statuses: members(404), request: postBy(someone, 'applications') },
  'PUT /terms-acceptance': { statuses: members(204) },
  'PUT /post-reports/{id}': { statuses: members(204), request: postBy(someone, 'questions') },
  'GET /blocks': { statuses: members(200) },
  'PUT /blocks/{id}': { statuses: members(204), request: someUser },
  'DELETE /blocks/{id}': { statuses: members(204), request: someUser },
  'GET /staff/posts': { statuses: moderators(200) },
  'PATCH /staff/posts/{id}': {
    statuses: moderators(204),
    request: postBy(someone, 'jobs', { body: { hidden: true } }),
  },
  'GET /staff/facilities': { statuses: moderators(200) },
  'PATCH /staff/facilities/{id}': {
    statuses: moderators(200),
    request: postBy(caller, 'facilities', { body: { status: 'approved' } }),
  },
};
