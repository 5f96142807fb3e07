import { randomUUID } from 'expo-crypto';
import { fetchPost } from '../posts';

const isPublished = (section, id) => fetchPost(section, id).then(Boolean, () => false);

/** What a form opens with: its draft, else the post that is edited, else `blank`. */
export async function loadStartValues({ draft, section, editId, blank }) {
  const { sent, ...values } = (await draft.load()) ?? {};
  // A draft whose answer was lost must not be offered again, or the next post written over it would replace it.
  const published = sent && !editId && (await isPublished(section, values.id));
  if (values.id && !published) return { values, restored: true };

  await draft.remove();
  const source = editId ? await fetchPost(section, editId) : blank;
  const fields = Object.fromEntries(Object.keys(blank).map((name) => [name, source[name]]));
  return { values: { ...fields, id: editId ?? randomUUID(), pictures: {} }, published };
}
