/** Gives a user a paid period without a store, or ends it when `until` is null. */
export async function setGrantedPeriod(db, userId, until) {
  await db.updateTable('users').set({ paidUntil: until }).where('id', '=', userId).execute();
}
