import { useEffect, useState } from 'react';

/** Saves each change of the form, and returns whether the device refused one. */
export function useKeptDraft(form, draft) {
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    let saved = form.state.values;
    const { unsubscribe } = form.store.subscribe(() => {
      if (form.state.values === saved) return;
      const { pictures, ...fields } = form.state.values;
      const saving = [pictures !== saved.pictures && draft.save('pictures', pictures), draft.save('fields', fields)];
      saved = form.state.values;
      Promise.all(saving).catch(() => setFailed(true));
    });
    return unsubscribe;
  }, [form, draft]);

  return failed;
}
