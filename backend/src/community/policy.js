// Who sees which post, as conditions on a query. `user` is undefined for a signed-out reader.

const parentWhere = (eb, condition) =>
  eb.exists(
    eb.selectFrom('posts as parent').select('parent.id').whereRef('parent.id', '=', 'posts.parentId').where(condition),
  );

/** What others need, beyond the post not being hidden. */
const SHOWN_TO_OTHERS = {
  facilities: (eb) => eb('posts.status', '=', 'approved'),
  answers: (eb) => parentWhere(eb, (parent) => parent('parent.hiddenAt', 'is', null)),
  applications: (eb, user) => parentWhere(eb, (parent) => parent('parent.userId', '=', user.id)),
};

/** Authors see their own posts, and moderators see all but applications, which hold a CV. */
export const visibleTo = (user, section) => (eb) => {
  if (user?.role === 'moderator' && section !== 'applications') return eb.and([]);
  const toOthers = eb.and([eb('posts.hiddenAt', 'is', null), SHOWN_TO_OTHERS[section]?.(eb, user) ?? eb.and([])]);
  return user ? eb.or([eb('posts.userId', '=', user.id), toOthers]) : toOthers;
};

/** Leaves out the rows of `table` that were written by someone whom the user has blocked. */
export const notBlockedBy = (user, table) => (eb) =>
  user
    ? eb(`${table}.userId`, 'not in', eb.selectFrom('blocks').select('blockedId').where('blocks.userId', '=', user.id))
    : eb.and([]);
